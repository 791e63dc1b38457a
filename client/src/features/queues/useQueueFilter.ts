import {
  openStatuses,
  dueDayFields,
  type Day,
  type RequestKind,
  type Status,
} from '@covid-health/domain';
import {useMemo, useState} from 'react';

import type {QueueFilter} from './queueCountsApi';
import {useDebounced} from '../../utils/useDebounced';
import type {Routes} from '../navigation/routes';

export interface FilterValues {
  search: string;
  status: Status | 'allOpen';
  districtId: string;
  facilityId: string;
  day: Day | null;
  overdue: boolean;
}

export interface QueueFilterState {
  values: FilterValues;
  updateValues: (change: Partial<FilterValues>) => void;
  filter: QueueFilter;
  /** Those that the list holds. None while searching, which looks through every status. */
  statuses: readonly Status[];
}

function statusesOf(kind: RequestKind, status: FilterValues['status']): readonly Status[] {
  return status === 'allOpen' ? openStatuses[kind] : [status];
}

export function dayFieldOf(status: FilterValues['status']): 'preferredDate' | 'slotDate' {
  return (status !== 'allOpen' && dueDayFields[status]) || 'slotDate';
}

export function useQueueFilter({kind, facilityId = ''}: Routes['Queue']): QueueFilterState {
  const [values, setValues] = useState<FilterValues>({
    search: '',
    status: kind === 'ticket' || facilityId ? 'allOpen' : 'submitted',
    districtId: '',
    facilityId,
    day: null,
    overdue: false,
  });
  const q = useDebounced(values.search.trim(), 250);
  const {status, districtId, facilityId: centreId, day, overdue} = values;
  const settled = useMemo(() => {
    // Someone at the gate must be found whatever the filters were left at.
    if (q) return {filter: {kind, q}, statuses: []};
    const statuses = statusesOf(kind, status);
    const filter: QueueFilter = {
      kind,
      status: statuses.join(),
      ...(districtId && {districtId}),
      ...(centreId && {facilityId: centreId}),
      ...(day && {[dayFieldOf(status)]: day}),
      ...(overdue && {overdue}),
    };
    return {filter, statuses};
  }, [kind, q, status, districtId, centreId, day, overdue]);
  return {...settled, values, updateValues: change => setValues({...values, ...change})};
}
