import {useRef, useState} from 'react';
import {get, type FieldValues, type Path, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useToast} from './Toast';
import {asFailure, isRefusal, type Failure} from '../utils/failures';

export interface Submission {
  submit: () => Promise<void>;
  busy: boolean;
  /** A refusal that belongs to no field of the form. */
  refusal: Failure | null;
}

/**
 * Runs a form's work once at a time. The server's field faults land on their fields, and a call
 * that got no answer offers a retry; the form's values are never touched.
 */
export function useSubmit<Values extends FieldValues, Body>(
  form: UseFormReturn<Values, unknown, Body>,
  work: () => Promise<unknown>,
  {inSheet = false}: {inSheet?: boolean} = {},
): Submission {
  const {t} = useTranslation();
  const toast = useToast();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Failure | null>(null);

  const show = (failure: Failure): void => {
    // A sheet would cover the toast.
    if (inSheet && !isRefusal(failure)) return setRefusal(failure);
    if (failure.code === 'offline') return toast.say(t('problem.offline'));
    if (!isRefusal(failure)) return toast.fail(failure, submit);
    const faults = (failure.errors ?? []).filter(
      ({field}) => get(form.getValues(), field) !== undefined,
    );
    faults.forEach(({field, code}, index) =>
      form.setError(field as Path<Values>, {message: code}, {shouldFocus: index === 0}),
    );
    if (faults.length === 0) setRefusal(failure);
  };

  async function submit(): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setRefusal(null);
    toast.clear();
    try {
      await work();
    } catch (thrown) {
      show(asFailure(thrown));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {submit, busy, refusal};
}
