import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice} from './Notice';
import {describeFailure} from '../utils/describeFailure';
import {asFailure} from '../utils/failures';

export function FailureNotice({
  failure,
  children,
}: {
  failure: unknown;
  children?: ReactNode;
}): ReactElement | null {
  const {t} = useTranslation();
  if (!failure) return null;
  return (
    <Notice tone="bad" spoken text={describeFailure(asFailure(failure), t)}>
      {children}
    </Notice>
  );
}
