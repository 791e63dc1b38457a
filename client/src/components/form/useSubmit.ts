import {useCallback, useEffect, useRef, useState} from 'react';
import {get, type FieldValues, type Path, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {caught, isClientError, type ApiError} from '../../api/ApiError';
import {useToast} from '../ui/Toast';

export interface Submission {
  submit: () => Promise<void>;
  loading: boolean;
  /** An error that belongs to no field of the form. */
  error: ApiError | null;
  clearError: () => void;
  /** Takes back the error and the offer to retry, now or from a try still under way. */
  dismiss: () => void;
}

/**
 * Runs a form's work once at a time. The server's field errors land on their fields, and a call
 * that got no answer offers a retry; the form's values are never touched. An error goes
 * at the next edit, and the retry goes with the form.
 */
export function useSubmit<Values extends FieldValues, Body>(
  form: UseFormReturn<Values, unknown, Body>,
  work: () => Promise<unknown>,
  {inSheet = false}: {inSheet?: boolean} = {},
): Submission {
  const {t} = useTranslation();
  const toast = useToast();
  const running = useRef(false);
  const [loading, setLoading] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);
  const dismissals = useRef(0);

  // The toast outlives a render, and its retry must use the latest rules and values.
  const latest = useRef(submit);
  useEffect(() => {
    latest.current = submit;
  });
  const retry = useCallback(() => latest.current(), []);

  const clearError = useCallback(() => setError(null), []);
  const {withdraw} = toast;
  const dismiss = useCallback(() => {
    dismissals.current += 1;
    setError(null);
    withdraw(retry);
  }, [withdraw, retry]);
  useEffect(() => dismiss, [dismiss]);
  useEffect(() => form.watch(clearError).unsubscribe, [form, clearError]);

  const show = (error: ApiError): void => {
    // A sheet would cover the toast.
    if (inSheet && !isClientError(error)) return setError(error);
    if (error.code === 'offline') return toast.show(t('problem.offline'));
    if (!isClientError(error)) return toast.showError(error, retry);
    const fieldErrors = (error.errors ?? []).filter(
      ({field}) => get(form.getValues(), field) !== undefined,
    );
    fieldErrors.forEach(({field, code}, index) =>
      form.setError(field as Path<Values>, {message: code}, {shouldFocus: index === 0}),
    );
    if (fieldErrors.length === 0) setError(error);
  };

  async function submit(): Promise<void> {
    if (running.current) return;
    running.current = true;
    const dismissalsBefore = dismissals.current;
    setLoading(true);
    setError(null);
    toast.hide();
    try {
      await work();
    } catch (thrown) {
      const error = caught(thrown);
      if (dismissals.current === dismissalsBefore) show(error);
    } finally {
      running.current = false;
      setLoading(false);
    }
  }

  return {submit, loading, error, clearError, dismiss};
}
