import {isDueAt, type QueueRow} from '@covid-health/domain';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {SampleQuestion} from './SampleQuestion';
import {describeStep, type Step} from './describeStep';
import type {TestDetail, TestRow} from './gateApi';
import {useSamplingSteps} from './useSamplingSteps';
import {useToast} from '../../components/ui/Toast';
import {useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {selectGateCentreId} from '../settings/settingsSlice';

interface Sampling {
  markSampled: (test: QueueRow) => void;
  undo: (test: QueueRow) => void;
  /** For the screen to render. */
  question: ReactElement | null;
}

/**
 * Marking sampled and undoing it, away from the gate's screen. It takes one tap for a test that is
 * due today, unless this device stands at another centre's gate. It moves no test.
 */
export function useSampling(onRead?: (now: TestDetail) => void): Sampling {
  const {t} = useTranslation();
  const toast = useToast();
  const dates = useDates();
  const {today} = dates;
  const facilityId = useAppSelector(selectGateCentreId) ?? undefined;
  const steps = useSamplingSteps();
  const [asked, setAsked] = useState<TestRow | null>(null);

  const take = useCallback(
    async function attempt(step: Step, test: TestRow): Promise<void> {
      try {
        const result = await steps[step](test, {today});
        onRead?.(result.now);
        toast.show(describeStep({...result, step, test, name: test.ref}, t, dates));
      } catch (thrown) {
        toast.showError(thrown, () => attempt(step, test));
      }
    },
    [steps, today, onRead, toast, t, dates],
  );
  const markSampled = useCallback(
    (row: QueueRow) => {
      const test = row as TestRow;
      if (isDueAt(test, {facilityId, today})) void take('sample', test);
      else setAsked(test);
    },
    [take, facilityId, today],
  );
  return {
    markSampled,
    undo: test => void take('undo', test as TestRow),
    question: asked && (
      <SampleQuestion
        test={asked}
        gate={{today}}
        onConfirm={() => void take('sample', asked)}
        onClose={() => setAsked(null)}
      />
    ),
  };
}
