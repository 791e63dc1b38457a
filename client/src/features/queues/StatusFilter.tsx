import {openStatuses, statuses, type QueueCounts, type Status} from '@covid-health/domain';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {FilterValues, QueueFilterState} from './useQueueFilter';
import {useRowLayout} from './useRowLayout';
import {RadioGroup, type Option} from '../../components/ui/Chip';

type Props = QueueFilterState & {counts?: QueueCounts};

function Statuses({values, updateValues, filter, counts}: Props): ReactElement {
  const {kind} = filter;
  const {t} = useTranslation();
  const rowLayout = useRowLayout();
  const ofKind: readonly Status[] = statuses[kind];
  const options: Option<FilterValues['status']>[] = ofKind.map(value => ({
    value,
    label: [t(`status.${value}`), counts?.[value]].filter(part => part !== undefined).join(' · '),
  }));
  if (openStatuses[kind].length > 1)
    options.unshift({value: 'allOpen', label: t(filter.untold ? 'queue.all' : 'queue.allOpen')});
  return (
    <RadioGroup
      dense={rowLayout === 'compact'}
      label={t('queue.status')}
      options={options}
      value={values.status}
      onChange={status => updateValues({status})}
    />
  );
}

/** Memoised, since the screen renders again with each page of rows. */
export const StatusFilter = memo(Statuses);
