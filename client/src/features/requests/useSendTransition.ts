import {useCallback, useState} from 'react';

import type {TransitionInput} from './requestsApi';
import {toApiError} from '../../api/ApiError';
import {useSendOnce} from '../../api/useSendOnce';

type Deliver<Result> = (input: TransitionInput, key: string) => Promise<Result>;

/** With `earlier`, this is the result of a try that had another day or note, and lost its reply. */
export type Sent<Result> = Result & {earlier: boolean};

export type SendTransition = <Result>(
  versions: Record<string, number>,
  input: TransitionInput,
  deliver: Deliver<Result>,
) => Promise<Sent<Result>>;

/** Once the server says that the key is used, repeating a try writes nothing and gives its result. */
async function deliverLatest<Result>(
  [input, ...older]: [TransitionInput, ...TransitionInput[]],
  key: string,
  deliver: Deliver<Result>,
): Promise<Sent<Result>> {
  try {
    return {...(await deliver(input, key)), earlier: false};
  } catch (thrown) {
    const [before, ...rest] = older;
    if (!before || toApiError(thrown).code !== 'key_reused') throw thrown;
    return {...(await deliverLatest([before, ...rest], key, deliver)), earlier: true};
  }
}

/** Takes a step on one request or many at most once, however often it is tried. */
export function useSendTransition(): SendTransition {
  const sendOnce = useSendOnce();
  const [triesByKey] = useState(() => new Map<string, TransitionInput[]>());
  return useCallback(
    (versions, input, deliver) =>
      sendOnce(JSON.stringify([input.status, input.changeRequest, versions]), async key => {
        const older = triesByKey.get(key) ?? [];
        triesByKey.set(key, [input, ...older]);
        const sent = await deliverLatest([input, ...older], key, deliver);
        triesByKey.delete(key);
        return sent;
      }),
    [sendOnce, triesByKey],
  );
}
