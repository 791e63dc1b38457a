import {useState} from 'react';

import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {draftDiscarded, selectDraft} from '../drafts/draftsSlice';

interface TypedReply {
  text: string;
  /** As the reply box's `key`, it empties the box on `clear`. */
  boxKey: number;
  clear: () => void;
}

/** What is in a request's reply box, for a step to take along. */
export function useTypedReply(id: string): TypedReply {
  const dispatch = useAppDispatch();
  const [boxKey, setBoxKey] = useState(0);
  const draft = useAppSelector(state => selectDraft(state, `reply:${id}`)) as
    {text: string} | undefined;
  const clear = (): void => {
    dispatch(draftDiscarded(`reply:${id}`));
    setBoxKey(key => key + 1);
  };
  return {text: draft?.text.trim() ?? '', boxKey, clear};
}
