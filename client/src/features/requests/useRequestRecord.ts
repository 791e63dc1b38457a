import type {RequestKind, RequestRecord} from '@covid-health/domain';
import {skipToken} from '@reduxjs/toolkit/query';

import {selectEpoch, selectMyRequest} from './myRequestsSlice';
import {useGetRequestQuery} from './requestsApi';
import {useAppSelector} from '../../utils/redux';

interface Lookup<Kind extends RequestKind> {
  record: RequestRecord<Kind> | undefined;
  /** A fetch is under way, so the record may be an old copy. */
  fetching: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** From the phone if it is among the account's newest, and otherwise from the server. */
export function useRequestRecord<Kind extends RequestKind>(
  kind: Kind,
  id: string | undefined,
): Lookup<Kind> {
  const stored = useAppSelector(state => (id ? selectMyRequest(state, kind, id) : undefined));
  const epoch = useAppSelector(selectEpoch);
  const {currentData, isFetching, error, refetch} = useGetRequestQuery(
    id && !stored ? {kind, id, epoch} : skipToken,
  );
  const record = (stored ?? currentData) as RequestRecord<Kind> | undefined;
  return {record, fetching: isFetching, error, refetch};
}
