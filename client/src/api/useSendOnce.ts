import {useCallback, useState} from 'react';

import {toApiError} from './ApiError';
import {randomId} from '../device/system/randomId';

export type SendOnce = <Result>(
  subject: string,
  deliver: (key: string) => Promise<Result>,
) => Promise<Result>;

/**
 * Keeps one `Idempotency-Key` for each subject, in memory, until a send under it is known to have
 * arrived. `key_reused` means that an earlier one did, with other values, and names its record.
 */
export function useSendOnce(): SendOnce {
  const [keys] = useState(() => new Map<string, string>());
  return useCallback(
    async (subject, deliver) => {
      const key = keys.get(subject) ?? randomId();
      keys.set(subject, key);
      try {
        const result = await deliver(key);
        keys.delete(subject);
        return result;
      } catch (thrown) {
        // Any other refusal says nothing of an earlier send, which may still be on its way.
        if (toApiError(thrown).code === 'key_reused') keys.delete(subject);
        throw thrown;
      }
    },
    [keys],
  );
}
