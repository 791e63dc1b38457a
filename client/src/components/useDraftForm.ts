import {useLayoutEffect, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useSelector, useStore} from 'react-redux';
import type {z} from 'zod';

import {useSchemaForm, type SchemaForm} from './useSchemaForm';
import {useSubmit, type Submission} from './useSubmit';
import {
  draftDiscarded,
  draftEdited,
  selectDraft,
  selectUnsettledSend,
  type DraftName,
} from '../utils/draftsSlice';
import {sendDraft, settleEarlierSend, type Deliver, type Delivered} from '../utils/sendDraft';
import {useAppDispatch, type SharedState} from '../utils/thunks';

interface Options<Values, Body, Result> {
  name: DraftName;
  schema: z.ZodType<Body, FieldValues>;
  blank: Values;
  deliver: Deliver<Result>;
  onDelivered: (delivered: Delivered<Result>) => unknown;
}

export interface DraftForm<Values extends FieldValues, Body> extends Submission {
  form: SchemaForm<Values, Body>;
  /** An earlier send may or may not have reached the server. */
  unsettled: boolean;
  /** The form opened on answers that were given before. */
  resumed: boolean;
  startOver: () => void;
}

// The store freezes what it is given, and the form changes its values in place.
function copyOf(values: object): object {
  return JSON.parse(JSON.stringify(values));
}

/** A form that saves each change on the phone, and can be sent any number of times to one effect. */
export function useDraftForm<Values extends FieldValues, Body extends FieldValues, Result>(
  options: Options<Values, Body, Result>,
): DraftForm<Values, Body> {
  const {name, schema, blank, deliver, onDelivered} = options;
  const dispatch = useAppDispatch();
  const store = useStore<SharedState>();
  const [saved, setSaved] = useState(() => selectDraft(store.getState(), name));
  const form = useSchemaForm(schema, {...blank, ...saved});
  const unsettled = useSelector(
    (state: SharedState) => selectUnsettledSend(state, name) !== undefined,
  );

  // Ahead of the fields' own effects, which may fill in answers.
  useLayoutEffect(() => {
    let last = JSON.stringify(form.getValues());
    const watching = form.watch(values => {
      const now = JSON.stringify(values);
      if (now !== last) dispatch(draftEdited({name, values: copyOf(values)}));
      last = now;
    });
    return watching.unsubscribe;
  }, [form, dispatch, name]);

  const submission = useSubmit(form, async () => {
    // Before validating: what was sent yesterday may be on the server, yet be invalid today.
    const earlier = await dispatch(settleEarlierSend(name, deliver));
    if (earlier) return onDelivered(earlier);
    return form.handleSubmit(async body =>
      onDelivered(
        await dispatch(sendDraft(name, {body, values: copyOf(form.getValues())}, deliver)),
      ),
    )();
  });

  const startOver = (): void => {
    form.reset(blank);
    dispatch(draftDiscarded(name));
    setSaved(undefined);
  };

  return {...submission, form, unsettled, resumed: saved !== undefined, startOver};
}
