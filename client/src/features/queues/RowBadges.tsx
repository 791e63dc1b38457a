import {isOverdue, type TaggedRequest} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '../../components/ui/Badge';

export function RowBadges({request, today}: {request: TaggedRequest; today: string}): ReactElement {
  const {kind, record} = request;
  const {t} = useTranslation();
  const test = kind === 'test' ? record : null;
  return (
    <>
      {test && isOverdue(test, today) && (
        <Badge tone="error" icon="alert" label={t('queue.overdue')} />
      )}
      {test && !test.facility.active && (
        <Badge tone="neutral" icon="cancel" label={t('queue.centreInactive')} />
      )}
      {kind === 'declaration' && record.needsReview && (
        <Badge tone="error" icon="alert" label={t('queue.needsReview')} />
      )}
    </>
  );
}
