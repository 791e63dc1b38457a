import type {RequestKind} from '@covid-health/domain';
import {useEffect} from 'react';
import type {FieldValues, Path} from 'react-hook-form';
import type {z} from 'zod';

import {requestsApi} from './requestsApi';
import {useAppDispatch} from '../../utils/redux';
import type {DraftName} from '../drafts/draftsSlice';
import {useDraftForm, type DraftForm} from '../drafts/useDraftForm';
import {useAppNavigation} from '../navigation/routes';

interface Options<Values, Body> {
  kind: RequestKind;
  name: DraftName;
  /** Memoised. When it changes, as at midnight, the perishable answers are checked again. */
  schema: z.ZodType<Body, FieldValues>;
  emptyValues: Values;
  timeSensitiveFields?: readonly Path<Values>[];
}

export interface RequestDraft<Values extends FieldValues, Body> extends DraftForm<Values, Body> {
  kind: RequestKind;
}

export function useRequestForm<Values extends FieldValues, Body extends FieldValues>(
  options: Options<Values, Body>,
): RequestDraft<Values, Body> {
  const {kind, schema, timeSensitiveFields} = options;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const draft = useDraftForm({
    ...options,
    deliver: (body, key) =>
      dispatch(
        requestsApi.endpoints.createRequest.initiate({kind, key, body}, {track: false}),
      ).unwrap(),
    onSent: ({id}) => {
      const home = navigation.getState().routes.slice(0, 1);
      const sent = {name: 'MyRequests' as const, params: {kind, sentId: id ?? undefined}};
      navigation.reset({index: 1, routes: [...home.map(({name, key}) => ({name, key})), sent]});
    },
  });

  const {form} = draft;
  useEffect(() => {
    const check = (name: Path<Values>): void => {
      if (form.getValues(name) || form.getFieldState(name).invalid) void form.trigger(name);
    };
    timeSensitiveFields?.forEach(check);
    return form.watch(() =>
      timeSensitiveFields?.filter(name => form.getFieldState(name).invalid).forEach(check),
    ).unsubscribe;
  }, [form, schema, timeSensitiveFields]);

  return {...draft, kind};
}
