import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useStore} from 'react-redux';

import {checkSends} from './checkSends';
import {keyRetired, selectDraftSend, selectSend, sendForgotten, type Send} from './draftsSlice';
import {sendDraft} from './sendDraft';
import {copyOf, useStoredForm, type StoredForm, type StoredFormOptions} from './useStoredForm';
import type {Arrival} from '../../api/findArrival';
import {useSubmit, type Submission} from '../../components/form/useSubmit';
import {isSame} from '../../utils/isSame';
import {useAppDispatch, useAppSelector, type RootState} from '../../utils/redux';

export interface DraftFormOptions<Values, Body> extends StoredFormOptions<Values, Body> {
  deliver: (body: Body, key: string, values: Values) => Promise<Arrival | void>;
  /** What is on the screen has arrived, as told by a reply or by asking later. */
  onSent?: (arrival: Arrival, values: FieldValues) => void;
}

export interface DraftForm<Values extends FieldValues, Body>
  extends StoredForm<Values, Body>, Submission {
  /** An earlier send may or may not have reached the server. */
  unsettled: boolean;
  /** An earlier send that did arrive, while the form holds later edits. */
  earlier: Send | undefined;
  /** Makes the next Submit a separate record, whatever became of earlier ones. */
  takeNewKey: () => void;
}

/** A stored form that can be submitted any number of times to one effect. */
export function useDraftForm<Values extends FieldValues, Body extends FieldValues>(
  options: DraftFormOptions<Values, Body>,
): DraftForm<Values, Body> {
  const {name, deliver, onSent} = options;
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useNavigation();
  const {form, resumed, startOver} = useStoredForm(options);
  const send = useAppSelector(state => selectDraftSend(state, name));

  const submission = useSubmit(form, () =>
    form.handleSubmit(body => {
      const values = copyOf(form.getValues());
      return dispatch(sendDraft(name, values, key => deliver(body, key, values)));
    })(),
  );

  const clear = (): void => {
    submission.dismiss();
    startOver();
  };

  const finish = useEffectEvent(({key, tries, arrival}: Send) => {
    // Another browser tab may have sent answers of its own from this form.
    if (!arrival || !isSame(tries[0], form.getValues())) return;
    const values = copyOf(form.getValues());
    clear();
    if (!navigation.isFocused()) return;
    dispatch(sendForgotten(key));
    onSent?.(arrival, values);
  });

  // Straight from the store, so that the banner for untold arrivals is never drawn in between.
  useEffect(() => {
    let key = selectDraftSend(store.getState(), name)?.key;
    if (key) void dispatch(checkSends());
    return store.subscribe(() => {
      const last = selectSend(store.getState(), key);
      key = selectDraftSend(store.getState(), name)?.key;
      if (last?.detached) finish(last);
    });
  }, [store, dispatch, name]);

  return {
    ...submission,
    form,
    resumed,
    startOver: clear,
    unsettled: send !== undefined && send.tries.length > 0 && !send.arrival,
    earlier: send?.arrival && send,
    takeNewKey: () => {
      submission.dismiss();
      dispatch(keyRetired(name));
    },
  };
}
