import {useState} from 'react';

import type {ApiError} from '../../api/ApiError';

/** A refusal is about what was typed when it came, so it goes once that is edited. */
export function useErrorUntilEdited(error: ApiError | null, typed: string): ApiError | null {
  const [refused, setRefused] = useState({error, typed});
  if (refused.error !== error) setRefused({error, typed});
  return refused.typed === typed ? error : null;
}
