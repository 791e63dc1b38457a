import {openStatuses, type Day, type RequestKind, type Status} from '@covid-health/domain';
import {useMemo, useState} from 'react';

import type {QueueFilter} from '../../utils/queueCountsApi';
import type {Routes} from '../../utils/routes';
import {useDebounced} from '../../utils/useDebounced';

export interface Choosing {
  search: string;
  status: Status | 'allOpen';
  districtId: string;
  facilityId: string;
  day: Day | null;
  overdue: boolean;
}

export interface QueueFiltering {
  chosen: Choosing;
  choose: (change: Partial<Choosing>) => void;
  filter: QueueFilter;
  /** Those that the list holds. None while searching, which looks through every status. */
  statuses: readonly Status[];
}

function statusesOf(kind: RequestKind, status: Choosing['status']): readonly Status[] {
  return status === 'allOpen' ? openStatuses[kind] : [status];
}

export function useQueueFilter({kind, facilityId = ''}: Routes['Queue']): QueueFiltering {
  const [chosen, setChosen] = useState<Choosing>({
    search: '',
    status: kind === 'ticket' || facilityId ? 'allOpen' : 'submitted',
    districtId: '',
    facilityId,
    day: null,
    overdue: false,
  });
  const q = useDebounced(chosen.search.trim(), 250);
  const {status, districtId, facilityId: centreId, day, overdue} = chosen;
  const settled = useMemo(() => {
    // Someone at the gate must be found whatever the filters were left at.
    if (q) return {filter: {kind, q}, statuses: []};
    const statuses = statusesOf(kind, status);
    const filter: QueueFilter = {
      kind,
      status: statuses.join(),
      ...(districtId && {districtId}),
      ...(centreId && {facilityId: centreId}),
      ...(day && {[status === 'submitted' ? 'preferredDate' : 'slotDate']: day}),
      ...(overdue && {overdue}),
    };
    return {filter, statuses};
  }, [kind, q, status, districtId, centreId, day, overdue]);
  return {...settled, chosen, choose: change => setChosen({...chosen, ...change})};
}
