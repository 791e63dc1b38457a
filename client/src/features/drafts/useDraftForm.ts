import {useLayoutEffect, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useStore} from 'react-redux';
import type {z} from 'zod';

import {
  draftDiscarded,
  draftEdited,
  selectDraft,
  selectUnsettledSend,
  type DraftName,
} from './draftsSlice';
import {sendDraft, settleEarlierSend, type Deliver, type Delivered} from './sendDraft';
import {useSchemaForm, type SchemaForm} from '../../components/form/useSchemaForm';
import {useSubmit, type Submission} from '../../components/form/useSubmit';
import {useAppDispatch, useAppSelector, type RootState} from '../../utils/redux';

interface Options<Values, Body, Result> {
  name: DraftName;
  schema: z.ZodType<Body, FieldValues>;
  emptyValues: Values;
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
  const {name, schema, emptyValues, deliver, onDelivered} = options;
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [saved, setSaved] = useState(() => selectDraft(store.getState(), name));
  const form = useSchemaForm(schema, {...emptyValues, ...saved});
  const unsettled = useAppSelector(state => selectUnsettledSend(state, name) !== undefined);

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
    form.reset(emptyValues);
    dispatch(draftDiscarded(name));
    setSaved(undefined);
  };

  return {...submission, form, unsettled, resumed: saved !== undefined, startOver};
}
