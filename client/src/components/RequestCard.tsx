import type {RequestKind, RequestRecord} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Badge, StatusChip} from './Badge';
import {LinkCard} from './LinkCard';
import {Muted} from './Words';
import {layout} from './layout';
import {subjectOf, titleOf, whenOf} from './requestWords';
import {useDates} from '../utils/dates';
import {selectUnseenIds} from '../utils/myRequestsSlice';
import {useAppNavigation} from '../utils/routes';

/** One of the account's own requests, which opens its timeline. */
export function RequestCard({
  kind,
  record,
}: {
  kind: RequestKind;
  record: RequestRecord;
}): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const navigation = useAppNavigation();
  const unseen = useSelector(selectUnseenIds).includes(record.id);
  return (
    <LinkCard
      title={titleOf(record, t)}
      detail={whenOf(record, t, dates)}
      onPress={() => navigation.navigate('Request', {kind, id: record.id})}>
      <Muted numberOfLines={2}>{subjectOf(record)}</Muted>
      <View style={layout.wrap}>
        <StatusChip status={record.status} />
        {unseen && <Badge tone="good" icon="bell" label={t('myRequests.unseen')} />}
        <Muted>{record.ref}</Muted>
      </View>
    </LinkCard>
  );
}
