import {isOverdue, type RequestRecord} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/Badge';

export function RowBadges({record, today}: {record: RequestRecord; today: string}): ReactElement {
  const {t} = useTranslation();
  const test = 'facility' in record ? record : null;
  return (
    <>
      {test && isOverdue(test, today) && (
        <Badge tone="bad" icon="alert" label={t('queue.overdue')} />
      )}
      {test && !test.facility.active && (
        <Badge tone="neutral" icon="cancel" label={t('queue.centreInactive')} />
      )}
      {'needsReview' in record && record.needsReview && (
        <Badge tone="bad" icon="alert" label={t('queue.needsReview')} />
      )}
    </>
  );
}
