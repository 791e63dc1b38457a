import {waitingStatuses} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import type {Place} from '../navigation/routes';
import {useQueueCountsQuery} from '../queues/queueCountsApi';

/** How many people deactivating a centre or a district would turn away. */
export function WaitingWarning(place: Place): ReactElement {
  const {t} = useTranslation();
  const {data, error, isFetching, refetch} = useQueueCountsQuery({kind: 'test', ...place});
  if (isFetching) return <Notice tone="neutral" text={t('displaced.counting')} />;
  if (error) {
    return (
      <Notice live tone="error" text={t('displaced.notCounted')}>
        <Button icon="refresh" label={t('common.retry')} onPress={refetch} />
      </Notice>
    );
  }
  const count = waitingStatuses.reduce((sum, status) => sum + (data?.[status] ?? 0), 0);
  return count > 0 ? (
    <Notice live tone="warning" text={t('manage.waiting', {count})} />
  ) : (
    <Notice tone="neutral" text={t('displaced.nobodyWaiting')} />
  );
}
