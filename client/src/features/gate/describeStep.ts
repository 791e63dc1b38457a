import {tagRequest} from '@covid-health/domain';
import type {TFunction} from 'i18next';

import type {StepResult} from './gateApi';
import type {DateFormats} from '../clock/useDates';
import {standingOf} from '../requests/requestLabels';

export type Step = 'sample' | 'undo';

/** What a step came to, from the test as it now stands. `name` is what to call the test. */
export function describeStep(
  {step, now, refused, name}: StepResult & {step: Step; name: string},
  t: TFunction,
  dates: DateFormats,
): string {
  const standing = {ref: name, status: standingOf(tagRequest('test', now), t, dates)};
  if (!refused) {
    const isUndone = step === 'undo' && now.status === 'scheduled';
    return t(isUndone ? 'gate.undone' : 'request.nowIs', standing);
  }
  if (now.status !== 'sampled') return t('request.changedMeanwhile', standing);
  if (step === 'undo') return t('gate.tooLate', {name});
  const sampling = now.timeline.findLast(({to}) => to === 'sampled');
  return t('gate.alreadySampled', {
    name,
    by: sampling?.byName ?? t('timeline.by.officer'),
    time: dates.instant(now.sampledAt ?? now.createdAt),
  });
}
