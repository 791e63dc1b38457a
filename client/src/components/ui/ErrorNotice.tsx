import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from './Notice';
import {toApiError} from '../../api/ApiError';
import {describeError} from '../../api/describeError';

export function ErrorNotice({
  error,
  children,
}: {
  error: unknown;
  children?: ReactNode;
}): ReactElement | null {
  const {t} = useTranslation();
  if (!error) return null;
  return (
    <Notice tone="error" live text={describeError(toApiError(error), t)}>
      {children}
    </Notice>
  );
}
