import {
  dayField,
  openStatuses,
  statuses as allStatuses,
  untoldStatuses,
  type Day,
  type RequestKind,
  type Status,
} from '@covid-health/domain';
import {useCallback, useMemo, useState} from 'react';

import type {QueueFilter} from './queueCountsApi';
import {useDebounced} from '../../utils/useDebounced';
import {testNeeds, type Routes, type TestNeed} from '../navigation/routes';

export interface FilterValues {
  search: string;
  status: Status | 'allOpen';
  districtId: string;
  facilityId: string;
  day: Day | null;
  only: TestNeed | null;
}

export interface QueueFilterState {
  values: FilterValues;
  updateValues: (change: Partial<FilterValues>) => void;
  filter: QueueFilter;
  /** Those that the list holds. None while searching, which looks through every status. */
  statuses: readonly Status[];
}

function statusesOf(
  kind: RequestKind,
  status: FilterValues['status'],
  only: FilterValues['only'],
): readonly Status[] {
  if (status !== 'allOpen') return [status];
  return only === 'untold' ? untoldStatuses : openStatuses[kind];
}

/** A browser's address may hold anything. */
function startValues({
  kind,
  districtId = '',
  facilityId = '',
  ...params
}: Routes['Queue']): FilterValues {
  const ofKind: readonly Status[] = allStatuses[kind];
  const only = testNeeds.find(need => need === params.only) ?? null;
  const usualStatus = kind === 'ticket' || facilityId || only ? 'allOpen' : 'submitted';
  return {
    search: '',
    status: ofKind.find(status => status === params.status) ?? usualStatus,
    districtId,
    facilityId,
    day: dayField.safeParse(params.day).data ?? null,
    only,
  };
}

export function useQueueFilter(params: Routes['Queue']): QueueFilterState {
  const {kind} = params;
  const [values, setValues] = useState(() => startValues(params));
  const q = useDebounced(values.search.trim(), 250);
  const {status, districtId, facilityId, day, only} = values;
  const settled = useMemo(() => {
    // Someone at the gate must be found whatever the filters were left at.
    if (q) return {filter: {kind, q}, statuses: []};
    const statuses = statusesOf(kind, status, only);
    const filter: QueueFilter = {
      kind,
      status: statuses.join(),
      ...(districtId && {districtId}),
      ...(facilityId && {facilityId}),
      ...(day && {day}),
      ...(only && {[only]: true}),
    };
    return {filter, statuses};
  }, [kind, q, status, districtId, facilityId, day, only]);
  const updateValues = useCallback(
    (change: Partial<FilterValues>) => setValues(before => ({...before, ...change})),
    [],
  );
  return {...settled, values, updateValues};
}
