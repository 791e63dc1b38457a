import {bulkLimit, maxPageSize, type QueuePage, type QueueRow} from '@covid-health/domain';

import {pageCall, queuesApi} from './queuesApi';
import {isSelected, type Selection} from './useSelection';
import {api, demand} from '../../utils/api';
import {asFailure, type Failure} from '../../utils/failures';
import type {QueueFilter} from '../../utils/queueCountsApi';
import type {Change} from '../../utils/requestsApi';
import type {AppThunk} from '../../utils/thunks';

type Target = Pick<QueueRow, 'id' | 'ref' | 'version'>;

export interface BulkOrder {
  change: Change;
  filter: QueueFilter;
  selection: Selection;
  shown: readonly QueueRow[];
  /** As the officer confirmed it. Later arrivals are not swept in. */
  total: number;
}

export interface BulkProgress {
  state: 'running' | 'stopped' | 'finished';
  /** Null until everything that matches has been listed. */
  remaining: Target[] | null;
  listed: number;
  changed: number;
  refused: {id: string; ref: string; code: string}[];
  failure: Failure | null;
}

export const notStarted: BulkProgress = {
  state: 'running',
  remaining: null,
  listed: 0,
  changed: 0,
  refused: [],
  failure: null,
};

function listTargets(
  {filter, selection, shown, total}: BulkOrder,
  onListed: (count: number) => void,
): AppThunk<Promise<Target[]>> {
  return async dispatch => {
    if (!selection.all) return [...selection.marked.values()];
    // A row on the screen keeps the version that the officer saw.
    const targets = new Map<string, Target>();
    const add = (rows: readonly QueueRow[]): void => {
      for (const {id, ref, version} of rows) {
        if (isSelected(selection, id) && !targets.has(id)) targets.set(id, {id, ref, version});
      }
    };
    add(shown);
    let cursor: string | null = null;
    while (targets.size < total) {
      const page: QueuePage = await dispatch(
        demand<QueuePage>(pageCall(filter, cursor, maxPageSize)),
      );
      add(page.items);
      onListed(Math.min(total, targets.size));
      cursor = page.next;
      if (!cursor) break;
    }
    return [...targets.values()].slice(0, total);
  };
}

/** Carries on from `start`, so a run that lost the network resumes with what is left. */
export function runBulk(
  order: BulkOrder,
  start: BulkProgress,
  onProgress: (progress: BulkProgress) => void,
): AppThunk<Promise<void>> {
  return async dispatch => {
    let progress = start;
    const report = (update: Partial<BulkProgress>): void =>
      onProgress((progress = {...progress, ...update}));
    report({state: 'running', failure: null});
    try {
      let remaining =
        start.remaining ?? (await dispatch(listTargets(order, listed => report({listed}))));
      report({remaining, listed: order.total});
      while (remaining.length > 0) {
        const batch = remaining.slice(0, bulkLimit);
        const ifVersions = Object.fromEntries(batch.map(({id, version}) => [id, version]));
        const {changed, refused} = await dispatch(
          queuesApi.endpoints.changeMany.initiate({...order.change, ifVersions}, {track: false}),
        ).unwrap();
        const refs = new Map(batch.map(({id, ref}) => [id, ref]));
        remaining = remaining.slice(bulkLimit);
        report({
          remaining,
          changed: progress.changed + changed.length,
          refused: [
            ...progress.refused,
            ...refused.map(item => ({...item, ref: refs.get(item.id) ?? ''})),
          ],
        });
      }
      report({state: 'finished'});
    } catch (thrown) {
      report({state: 'stopped', failure: asFailure(thrown)});
    }
    dispatch(api.util.invalidateTags(['Queue', 'Request']));
  };
}
