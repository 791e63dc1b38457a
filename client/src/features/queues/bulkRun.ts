import {bulkLimit, maxPageSize, type QueuePage, type QueueRow} from '@covid-health/domain';

import type {QueueFilter} from './queueCountsApi';
import {pageRequest, queuesApi} from './queuesApi';
import {isSelected, type Selection} from './useSelection';
import {toApiError, type ApiError} from '../../api/ApiError';
import {api} from '../../api/api';
import {requestOrThrow} from '../../api/request';
import type {AppThunk} from '../../utils/redux';
import type {TransitionInput} from '../requests/requestsApi';

type Target = Pick<QueueRow, 'id' | 'ref' | 'version'>;

export interface BulkJob {
  input: TransitionInput;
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
  error: ApiError | null;
}

export const notStarted: BulkProgress = {
  state: 'running',
  remaining: null,
  listed: 0,
  changed: 0,
  refused: [],
  error: null,
};

function listTargets(
  {filter, selection, shown, total}: BulkJob,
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
        requestOrThrow<QueuePage>(pageRequest(filter, cursor, maxPageSize)),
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
  job: BulkJob,
  start: BulkProgress,
  onProgress: (progress: BulkProgress) => void,
): AppThunk<Promise<void>> {
  return async dispatch => {
    let progress = start;
    const report = (update: Partial<BulkProgress>): void =>
      onProgress((progress = {...progress, ...update}));
    report({state: 'running', error: null});
    try {
      let remaining =
        start.remaining ?? (await dispatch(listTargets(job, listed => report({listed}))));
      report({remaining, listed: job.total});
      while (remaining.length > 0) {
        const batch = remaining.slice(0, bulkLimit);
        const ifVersions = Object.fromEntries(batch.map(({id, version}) => [id, version]));
        const {changed, refused} = await dispatch(
          queuesApi.endpoints.transitionMany.initiate({...job.input, ifVersions}, {track: false}),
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
      report({state: 'stopped', error: toApiError(thrown)});
    }
    dispatch(api.util.invalidateTags(['Queue', 'Request']));
  };
}
