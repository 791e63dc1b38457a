import {testWarningOf, type TaggedRequest} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {StatusChip} from './StatusChip';
import {UnsentPhotoBadge} from './UnsentPhoto';
import {selectUnseenIds} from './myRequestsSlice';
import {subjectOf, titleOf, whenOf} from './requestLabels';
import {usePlaceNews} from './usePlaceNews';
import {Badge} from '../../components/ui/Badge';
import {LinkCard} from '../../components/ui/LinkCard';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {useAppNavigation} from '../navigation/routes';

/** One of the account's own requests, which opens its timeline. */
export function RequestCard({request}: {request: TaggedRequest}): ReactElement {
  const {kind, record} = request;
  const {t} = useTranslation();
  const dates = useDates();
  const navigation = useAppNavigation();
  const unseen = useAppSelector(selectUnseenIds).includes(record.id);
  const warning = kind === 'test' && testWarningOf(record, dates.today);
  const placeNews = usePlaceNews(kind === 'test' ? record : null);
  return (
    <LinkCard
      title={titleOf(request, t)}
      detail={whenOf(request, t, dates)}
      onPress={() => navigation.navigate('Request', {kind, id: record.id})}>
      <Muted numberOfLines={2}>{subjectOf(request)}</Muted>
      <View style={layout.wrap}>
        <StatusChip status={record.status} />
        {warning && <Badge tone="warning" icon="alert" label={t(`myRequests.${warning}`)} />}
        {placeNews && (
          <Badge tone="warning" icon="map-marker" label={t(`myRequests.${placeNews}`)} />
        )}
        {kind === 'test' && record.changeRequest && (
          <Badge tone="warning" icon="clock-outline" label={t('change.badge')} />
        )}
        {unseen && <Badge tone="info" icon="bell" label={t('myRequests.unseen')} />}
        <UnsentPhotoBadge ticketId={record.id} />
        <Muted>{record.ref}</Muted>
      </View>
    </LinkCard>
  );
}
