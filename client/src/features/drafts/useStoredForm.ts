import {useLayoutEffect, useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useStore} from 'react-redux';
import type {z} from 'zod';

import {draftDiscarded, draftEdited, selectDraft, type DraftName} from './draftsSlice';
import {useSchemaForm, type SchemaForm} from '../../components/form/useSchemaForm';
import type {RootState} from '../../utils/redux';

export interface StoredFormOptions<Values, Body> {
  name: DraftName;
  schema: z.ZodType<Body, FieldValues>;
  emptyValues: Values;
}

export interface StoredForm<Values extends FieldValues, Body> {
  form: SchemaForm<Values, Body>;
  /** The form opened on answers that were given before. */
  resumed: boolean;
  startOver: () => void;
}

// The store freezes what it is given, and the form changes its values in place.
export function copyOf<Values extends object>(values: Values): Values {
  return JSON.parse(JSON.stringify(values));
}

/** A form that saves each change on the phone. */
export function useStoredForm<Values extends FieldValues, Body extends FieldValues>({
  name,
  schema,
  emptyValues,
}: StoredFormOptions<Values, Body>): StoredForm<Values, Body> {
  const store = useStore<RootState>();
  const [saved, setSaved] = useState(() => selectDraft(store.getState(), name));
  const form = useSchemaForm(schema, {...emptyValues, ...saved});

  // Ahead of the fields' own effects, which may fill in answers.
  useLayoutEffect(() => {
    let last = JSON.stringify(form.getValues());
    return form.watch(values => {
      const now = JSON.stringify(values);
      if (now !== last) store.dispatch(draftEdited({name, values: copyOf(values)}));
      last = now;
    }).unsubscribe;
  }, [form, store, name]);

  const startOver = (): void => {
    form.reset(emptyValues);
    store.dispatch(draftDiscarded(name));
    setSaved(undefined);
  };

  return {form, resumed: saved !== undefined, startOver};
}
