import {fieldErrorCodeOf} from '@covid-health/domain';
import type {TFunction} from 'i18next';

import {isRefusal, type Failure} from './failures';

const users = ['facilities', 'officers', 'residents', 'contacts', 'requests'] as const;

export function describeFailure(failure: Failure, t: TFunction): string {
  if (!isRefusal(failure))
    return t(`problem.${failure.code}`, {defaultValue: t('problem.internal')});
  const {code, errors, ref, retryAfter, usedBy} = failure;
  if (errors?.length === 1) return t(`fault.${fieldErrorCodeOf(errors[0]?.code)}`);
  const names = users.filter(name => usedBy?.includes(name)).map(name => t(`usedBy.${name}`));
  const reason = t(`problem.${code}`, {
    ref,
    usedBy: names.join(', '),
    defaultValue: failure.detail,
  });
  if (!retryAfter || (code !== 'slow_down' && code !== 'resend_limit')) return reason;
  const minutes = Math.ceil(retryAfter / 60);
  const wait =
    minutes > 90
      ? t('problem.waitHours', {count: Math.ceil(minutes / 60)})
      : t('problem.waitMinutes', {count: minutes});
  return `${reason} ${wait}`;
}
