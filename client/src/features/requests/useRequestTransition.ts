import type {RequestKind, RequestRecord} from '@covid-health/domain';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {requestsApi, type TransitionInput} from './requestsApi';
import {toApiError} from '../../api/ApiError';
import {useToast} from '../../components/ui/Toast';
import {useAppDispatch} from '../../utils/redux';

type ApplyTransition = (record: RequestRecord, input: TransitionInput) => Promise<void>;

/** Changes a request only if it is still as this screen shows it, and says how that went. */
export function useRequestTransition(kind: RequestKind): {
  applyTransition: ApplyTransition;
  loading: boolean;
} {
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const [loading, setLoading] = useState(false);
  const applyTransition = useCallback(
    async function attempt(record: RequestRecord, input: TransitionInput): Promise<void> {
      const {id, ref, version} = record;
      const {transitionRequest, getRequest} = requestsApi.endpoints;
      setLoading(true);
      const {data, error} = await dispatch(
        transitionRequest.initiate({kind, id, ...input, ifVersion: version}, {track: false}),
      );
      if (data) {
        toast.show(t('request.nowIs', {ref, status: t(`status.${data.status}`)}));
      } else if (toApiError(error).code === 'wrong_state') {
        const {data: now} = await dispatch(
          getRequest.initiate(
            {kind, id, version: version + 1},
            {subscribe: false, forceRefetch: true},
          ),
        );
        toast.show(
          now
            ? t('request.changedMeanwhile', {ref, status: t(`status.${now.status}`)})
            : t('problem.wrong_state'),
        );
      } else {
        toast.showError(error, () => attempt(record, input));
      }
      setLoading(false);
    },
    [dispatch, kind, t, toast],
  );
  return {applyTransition, loading};
}
