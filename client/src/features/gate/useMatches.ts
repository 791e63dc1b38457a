import {inGateOrder, statuses, waitingStatuses, type Gate} from '@covid-health/domain';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';

import type {TestRow} from './gateApi';
import {selectOnline} from '../../api/connectionSlice';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {queueRefreshMs} from '../queues/queueCountsApi';
import {fetchPage, fetchRows} from '../queues/queuesApi';

const typingPauseMs = 200;
const endedStatuses = statuses.test.filter(status => !waitingStatuses.includes(status));

interface Found {
  /** Undefined until the first reply has come. */
  rows?: TestRow[];
  hasMore?: boolean;
  /** Whether other days' sampled, closed and cancelled tests were looked through. */
  withEnded?: boolean;
  error?: unknown;
}

/** None moves or goes back to an earlier version, and new ones join at the end. */
function merged(shown: TestRow[], read: TestRow[]): TestRow[] {
  const rows = new Map(shown.map(row => [row.id, row]));
  for (const row of read) {
    if (row.version >= (rows.get(row.id)?.version ?? 0)) rows.set(row.id, row);
  }
  return [...rows.values()];
}

/** One search's matches, kept current. Mount it afresh for another, so that no late reply shows. */
export function useMatches(
  q: string,
  gate: Gate,
  districtId: string,
): Found & {refresh: (withEnded?: boolean) => Promise<void>} {
  const dispatch = useAppDispatch();
  const [found, setFound] = useState<Found>({});

  const search = async (askEnded: boolean): Promise<Found & {rows: TestRow[]}> => {
    const inDistrict = {kind: 'test', q, districtId} as const;
    // Asked apart, because a page is oldest first, and months of old tests end in any four digits.
    const pages = await Promise.all([
      dispatch(fetchPage({...inDistrict, facilityId: gate.facilityId, slotDate: gate.today})),
      dispatch(fetchPage({...inDistrict, status: waitingStatuses.join()})),
    ]);
    const withEnded = askEnded || pages.every(({items}) => items.length === 0);
    if (withEnded)
      pages.push(await dispatch(fetchPage({...inDistrict, status: endedStatuses.join()})));
    const matching = pages.flatMap(({items}) => items);
    const gone = (found.rows ?? []).filter(({id}) => !matching.some(row => row.id === id));
    const changed = await dispatch(
      fetchRows(
        'test',
        gone.map(({id}) => id),
      ),
    );
    return {
      rows: inGateOrder([...matching, ...changed] as TestRow[], gate, q),
      hasMore: pages.some(({next}) => next !== null),
      withEnded,
    };
  };
  const refresh = (askEnded = found.withEnded ?? false): Promise<void> =>
    search(askEnded).then(
      ({rows, hasMore, withEnded}) =>
        setFound(before => ({
          rows: merged(before.rows ?? [], rows),
          hasMore,
          withEnded: withEnded || before.withEnded,
        })),
      error => setFound(before => ({...before, error})),
    );

  const focused = useIsFocused();
  const online = useAppSelector(selectOnline);
  const onTick = useEffectEvent(() => void refresh());
  useEffect(() => {
    if (!focused) return;
    const first = setTimeout(() => onTick(), typingPauseMs);
    const later = setInterval(() => onTick(), queueRefreshMs);
    return () => {
      clearTimeout(first);
      clearInterval(later);
    };
  }, [focused, online]);

  return {...found, refresh};
}
