import type {QueueRow} from '@covid-health/domain';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {fetchRows, queuesApi} from './queuesApi';
import {toApiError} from '../../api/ApiError';
import {useToast} from '../../components/ui/Toast';
import {useAppDispatch} from '../../utils/redux';

/** Ticks a resident off, unless their test has changed since the officer read it out to them. */
export function useMarkTold(onRead?: (now: QueueRow) => void): (row: QueueRow) => Promise<void> {
  const {t} = useTranslation();
  const toast = useToast();
  const dispatch = useAppDispatch();
  return useCallback(
    async function attempt(row: QueueRow): Promise<void> {
      const {id, ref, version} = row;
      try {
        const {data, error} = await dispatch(
          queuesApi.endpoints.markTold.initiate({id, ifVersion: version}, {track: false}),
        );
        if (error && toApiError(error).code !== 'wrong_state') throw error;
        const now = data ?? (await dispatch(fetchRows('test', [id])))[0];
        if (now) onRead?.(now);
        toast.show(t(data ? 'untold.done' : 'untold.changed', {ref}));
      } catch (thrown) {
        toast.showError(thrown, () => attempt(row));
      }
    },
    [dispatch, onRead, t, toast],
  );
}
