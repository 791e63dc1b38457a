import type {QueueRow, RequestDetail, TestTransition, WalkInInput} from '@covid-health/domain';

import {toApiError} from '../../api/ApiError';
import {api} from '../../api/api';
import type {RequestOptions} from '../../api/fetchFromServer';
import {requestOrThrow} from '../../api/request';
import {urls} from '../../api/urls';
import type {AppThunk} from '../../utils/redux';

export type TestRow = QueueRow<'test'>;
export type TestDetail = RequestDetail<'test'>;

const gateApi = api.injectEndpoints({
  endpoints: build => ({
    writeAtGate: build.mutation<TestDetail, RequestOptions>({
      query: options => options,
      invalidatesTags: ['Request', 'Queue'],
    }),
  }),
});

function write(options: RequestOptions): AppThunk<Promise<TestDetail>> {
  return dispatch =>
    dispatch(gateApi.endpoints.writeAtGate.initiate(options, {track: false})).unwrap();
}

export interface StepResult {
  now: TestDetail;
  /** The test had changed, so nothing was done. */
  refused: boolean;
}

function step(id: string, options: RequestOptions): AppThunk<Promise<StepResult>> {
  return async dispatch => {
    try {
      return {now: await dispatch(write(options)), refused: false};
    } catch (thrown) {
      if (toApiError(thrown).code !== 'wrong_state') throw thrown;
      const now = await dispatch(requestOrThrow<TestDetail>({path: urls.request('test', id)}));
      return {now, refused: true};
    }
  };
}

export function changeTest(
  {id, version}: TestRow,
  change: TestTransition,
  key: string,
): AppThunk<Promise<StepResult>> {
  const body = {...change, ifVersion: version};
  return step(id, {path: urls.request('test', id), method: 'PATCH', key, body});
}

export function undoSampling({id, version}: TestRow, key: string): AppThunk<Promise<StepResult>> {
  return step(id, {path: urls.undoSampling(id), method: 'POST', key, body: {ifVersion: version}});
}

export function addWalkIn(body: WalkInInput, key: string): AppThunk<Promise<TestDetail>> {
  return write({path: urls.walkIns, method: 'POST', key, body});
}
