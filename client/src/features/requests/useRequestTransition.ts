import {
  tagRequest,
  type RequestDetail,
  type RequestKind,
  type RequestRecord,
} from '@covid-health/domain';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {standingOf} from './requestLabels';
import {requestsApi, type RequestKey, type TransitionInput} from './requestsApi';
import {useSendTransition} from './useSendTransition';
import {toApiError} from '../../api/ApiError';
import {requestOrThrow} from '../../api/request';
import {urls} from '../../api/urls';
import {useToast} from '../../components/ui/Toast';
import {useAppDispatch, type AppThunk} from '../../utils/redux';
import {useDates} from '../clock/useDates';

function transitionOne(
  asked: RequestKey & TransitionInput & {key: string; ifVersion: number},
): AppThunk<Promise<{now: RequestDetail; refused: boolean}>> {
  return async dispatch => {
    const {data, error} = await dispatch(
      requestsApi.endpoints.transitionRequest.initiate(asked, {track: false}),
    );
    if (data) return {now: data, refused: false};
    if (toApiError(error).code !== 'wrong_state') throw error;
    const path = urls.request(asked.kind, asked.id);
    return {now: await dispatch(requestOrThrow<RequestDetail>({path})), refused: true};
  };
}

export interface TransitionOutcome {
  /** Whether it was done as asked, with this note. */
  done: boolean;
  message: string;
}

interface RequestTransition {
  /** Rejects if it is not known how the request stands. */
  sendTransition: (record: RequestRecord, input: TransitionInput) => Promise<TransitionOutcome>;
  /** Says how it went in a toast, which offers a retry. */
  applyTransition: (record: RequestRecord, input: TransitionInput) => Promise<void>;
  loading: boolean;
}

/** Changes a request only if it is still as this screen shows it. */
export function useRequestTransition(
  kind: RequestKind,
  onRead?: (now: RequestDetail) => void,
): RequestTransition {
  const {t} = useTranslation();
  const toast = useToast();
  const dates = useDates();
  const dispatch = useAppDispatch();
  const send = useSendTransition();
  const [loading, setLoading] = useState(false);

  const sendTransition = useCallback<RequestTransition['sendTransition']>(
    async ({id, ref, version, status}, input) => {
      const {now, refused, earlier} = await send({[id]: version}, input, (tried, key) =>
        dispatch(transitionOne({kind, id, ...tried, key, ifVersion: version})),
      );
      onRead?.(now);
      if (!refused && !earlier) {
        const message =
          input.changeRequest === 'decline'
            ? t('changeRequests.declined', {ref})
            : t('request.nowIs', {ref, status: t(`status.${now.status}`)});
        return {done: true, message};
      }
      const isUnread = kind === 'ticket' && now.status === status;
      const refusal = isUnread ? 'request.newMessage' : 'request.changedMeanwhile';
      const standing = {ref, status: standingOf(tagRequest(kind, now), t, dates)};
      return {done: false, message: t(refused ? refusal : 'request.earlierTry', standing)};
    },
    [dates, dispatch, kind, onRead, send, t],
  );

  const applyTransition = useCallback(
    async function attempt(record: RequestRecord, input: TransitionInput): Promise<void> {
      setLoading(true);
      try {
        toast.show((await sendTransition(record, input)).message);
      } catch (thrown) {
        toast.showError(thrown, () => attempt(record, input));
      }
      setLoading(false);
    },
    [sendTransition, toast],
  );
  return {sendTransition, applyTransition, loading};
}
