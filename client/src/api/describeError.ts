import {fieldErrorCodeOf, openLimit, dailyLimit} from '@covid-health/domain';
import type {TFunction} from 'i18next';

import {isClientError, type ApiError} from './ApiError';

const users = ['facilities', 'officers', 'residents', 'contacts', 'requests'] as const;

export function describeError(error: ApiError, t: TFunction): string {
  if (!isClientError(error))
    return t(`problem.${error.code}`, {defaultValue: t('problem.internal')});
  const {code, errors, ref, retryAfter, usedBy} = error;
  if (errors?.length === 1) return t(`fieldError.${fieldErrorCodeOf(errors[0]?.code)}`);
  const names = users.filter(name => usedBy?.includes(name)).map(name => t(`usedBy.${name}`));
  const reason = t(`problem.${code}`, {
    ref,
    dailyLimit,
    openLimit,
    usedBy: names.join(', '),
    defaultValue: error.detail,
  });
  if (!retryAfter || (code !== 'slow_down' && code !== 'resend_limit')) return reason;
  const minutes = Math.ceil(retryAfter / 60);
  const wait =
    minutes > 90
      ? t('problem.waitHours', {count: Math.ceil(minutes / 60)})
      : t('problem.waitMinutes', {count: minutes});
  return `${reason} ${wait}`;
}
