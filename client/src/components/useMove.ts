import type {RequestKind, RequestRecord} from '@covid-health/domain';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useToast} from './Toast';
import {asFailure} from '../utils/failures';
import {requestsApi, type Change} from '../utils/requestsApi';
import {useAppDispatch} from '../utils/thunks';

type Move = (record: RequestRecord, change: Change) => Promise<void>;

/** Changes a request only if it is still as this screen shows it, and says how that went. */
export function useMove(kind: RequestKind): {move: Move; busy: boolean} {
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const move = useCallback(
    async function attempt(record: RequestRecord, change: Change): Promise<void> {
      const {id, ref, version} = record;
      const {changeRequest, request} = requestsApi.endpoints;
      setBusy(true);
      const {data, error} = await dispatch(
        changeRequest.initiate({kind, id, ...change, ifVersion: version}, {track: false}),
      );
      if (data) {
        toast.say(t('request.nowIs', {ref, status: t(`status.${data.status}`)}));
      } else if (asFailure(error).code === 'wrong_state') {
        const {data: now} = await dispatch(
          request.initiate(
            {kind, id, version: version + 1},
            {subscribe: false, forceRefetch: true},
          ),
        );
        toast.say(
          now
            ? t('request.changedMeanwhile', {ref, status: t(`status.${now.status}`)})
            : t('problem.wrong_state'),
        );
      } else {
        toast.fail(error, () => attempt(record, change));
      }
      setBusy(false);
    },
    [dispatch, kind, t, toast],
  );
  return {move, busy};
}
