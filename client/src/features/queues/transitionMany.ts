import type {BulkResult, QueueRow, Selection} from '@covid-health/domain';

import {fetchRows, queuesApi} from './queuesApi';
import type {AppThunk} from '../../utils/redux';
import type {TransitionInput} from '../requests/requestsApi';

export interface BulkOutcome extends BulkResult {
  /** Each as it stands now, unless it is no longer this officer's to see. */
  refused: {id: string; code: string; row?: QueueRow<'test'>}[];
}

/** One call for the whole selection. The refused rows are then read, so that each can be named. */
export function transitionMany(
  ifVersions: Selection['versions'],
  input: TransitionInput,
  key: string,
): AppThunk<Promise<BulkOutcome>> {
  return async dispatch => {
    const {refused, ...result} = await dispatch(
      queuesApi.endpoints.transitionMany.initiate({...input, ifVersions, key}, {track: false}),
    ).unwrap();
    const ids = refused.map(({id}) => id);
    const tests = (await dispatch(fetchRows('test', ids))) as QueueRow<'test'>[];
    const rows = new Map(tests.map(row => [row.id, row]));
    return {...result, refused: refused.map(item => ({...item, row: rows.get(item.id)}))};
  };
}
