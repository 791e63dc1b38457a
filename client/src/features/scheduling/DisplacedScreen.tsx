import type {Facility} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {DisplacedCard, pendingFor, peopleIn} from './DisplacedCard';
import {useDisplacedQuery} from './schedulingApi';
import {Button} from '../../components/ui/Button';
import {List} from '../../components/ui/List';
import {Notice} from '../../components/ui/Notice';
import {ScreenContainer} from '../../components/ui/Screen';
import {EmptyState, QueryFallback} from '../../components/ui/States';
import type {ScreenProps} from '../navigation/routes';
import {RefreshError} from '../queues/RefreshError';
import {TransitionSheet} from '../queues/TransitionSheet';
import {queueRefreshMs} from '../queues/queueCountsApi';
import type {PendingTransition} from '../queues/transitions';
import {useResourceList} from '../resources/resourcesApi';

/** Those whom their centre can no longer take, as the server counts them now. */
export function DisplacedScreen({route, navigation}: ScreenProps<'Displaced'>): ReactElement {
  const {districtId, facilityId} = route.params ?? {};
  const {t} = useTranslation();
  const pollingInterval = useIsFocused() ? queueRefreshMs : 0;
  const displaced = useDisplacedQuery({districtId, facilityId}, {pollingInterval});
  const facilities = useResourceList('facilities');
  const districts = useResourceList('districts');
  const [pending, setPending] = useState<PendingTransition | null>(null);

  const awaited = [displaced, facilities, districts].find(({data}) => !data);
  const groups = (!awaited && displaced.data?.items) || [];
  const centres = (facilities.data ?? []).filter(({type}) => type === 'test');
  const affected = centres.filter(({id}) => groups.some(group => group.facilityId === id));
  const onLostDays = groups.filter(({reason}) => reason !== 'inactive');
  const deadEndOf = (centre: Facility): 'districtInactive' | 'noOtherCentre' | undefined => {
    if (districts.data?.some(({id, active}) => id === centre.districtId && !active))
      return 'districtInactive';
    const hasActive = centres.some(each => each.active && each.districtId === centre.districtId);
    return hasActive ? undefined : 'noOtherCentre';
  };

  const header = groups.length > 0 && (
    <Notice live tone="warning" text={t('displaced.total', {count: peopleIn(groups)})}>
      {new Set(onLostDays.map(group => group.facilityId)).size > 1 && (
        <Button
          label={t('displaced.replanAll', {number: peopleIn(onLostDays)})}
          onPress={() => setPending(pendingFor('move', onLostDays, {districtId}))}
        />
      )}
    </Notice>
  );
  const nobody = groups.length === 0 && (
    <EmptyState icon="check-all" title={t('displaced.none')} hint={t('displaced.noneHint')}>
      <Button variant="primary" label={t('common.done')} onPress={navigation.goBack} />
    </EmptyState>
  );
  return (
    <ScreenContainer
      footer={
        !awaited &&
        displaced.error && <RefreshError error={displaced.error} onRetry={displaced.refetch} />
      }>
      <List
        items={affected}
        header={header}
        renderItem={centre => (
          <DisplacedCard
            centre={centre}
            groups={groups.filter(group => group.facilityId === centre.id)}
            deadEnd={deadEndOf(centre)}
            onTransition={setPending}
          />
        )}
        empty={
          awaited ? (
            <QueryFallback error={awaited.error} refetch={awaited.refetch} />
          ) : (
            nobody || undefined
          )
        }
      />
      <TransitionSheet kind="test" pending={pending} onClose={() => setPending(null)} />
    </ScreenContainer>
  );
}
