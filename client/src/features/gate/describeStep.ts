import {tagRequest} from '@covid-health/domain';
import type {TFunction} from 'i18next';

import type {StepResult, TestRow} from './gateApi';
import type {DateFormats} from '../clock/useDates';
import {standingOf} from '../requests/requestLabels';

export type Step = 'sample' | 'undo';

interface Outcome extends StepResult {
  step: Step;
  /** As it was shown when the step was taken. */
  test: TestRow;
  /** What to call the test. */
  name: string;
}

/** What a step came to, from the test as it now stands. */
export function describeStep(
  {step, test, now, refused, name}: Outcome,
  t: TFunction,
  dates: DateFormats,
): string {
  const standing = {ref: name, status: standingOf(tagRequest('test', now), t, dates)};
  if (!refused) {
    const isUndone = step === 'undo' && now.status === 'scheduled';
    return t(isUndone ? 'gate.undone' : 'request.nowIs', standing);
  }
  const isOvertaken = step === 'undo' && now.version !== test.version;
  if (now.status !== 'sampled' || isOvertaken) return t('request.changedMeanwhile', standing);
  if (step === 'undo') return t('gate.tooLate', {name});
  const sampling = now.timeline.findLast(({to}) => to === 'sampled');
  return t('gate.alreadySampled', {
    name,
    by: sampling?.byName ?? t('timeline.by.officer'),
    time: dates.instant(now.sampledAt ?? now.createdAt),
  });
}
