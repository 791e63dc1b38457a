import {useRef, useState} from 'react';
import {get, type FieldValues, type Path, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {toApiError, isClientError, type ApiError} from '../../api/ApiError';
import {useToast} from '../ui/Toast';

export interface Submission {
  submit: () => Promise<void>;
  loading: boolean;
  /** An error that belongs to no field of the form. */
  error: ApiError | null;
}

/**
 * Runs a form's work once at a time. The server's field errors land on their fields, and a call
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
  const [loading, setLoading] = useState(false);
  const [error, setError] = useState<ApiError | null>(null);

  const show = (error: ApiError): void => {
    // A sheet would cover the toast.
    if (inSheet && !isClientError(error)) return setError(error);
    if (error.code === 'offline') return toast.show(t('problem.offline'));
    if (!isClientError(error)) return toast.showError(error, submit);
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
    setLoading(true);
    setError(null);
    toast.hide();
    try {
      await work();
    } catch (thrown) {
      show(toApiError(thrown));
    } finally {
      running.current = false;
      setLoading(false);
    }
  }

  return {submit, loading, error};
}
