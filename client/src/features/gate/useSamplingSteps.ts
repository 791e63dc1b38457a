import {needsPlaceAt, type Gate} from '@covid-health/domain';
import {useMemo} from 'react';

import {changeTest, undoSampling, type StepResult, type TestRow} from './gateApi';
import {useSendOnce} from '../../api/useSendOnce';
import {useAppDispatch} from '../../utils/redux';

export interface SamplingSteps {
  sample: (test: TestRow, gate: Gate) => Promise<StepResult>;
  undo: (test: TestRow) => Promise<StepResult>;
}

/** Each is done once however often it is tried, and rejects if its outcome is not known. */
export function useSamplingSteps(): SamplingSteps {
  const dispatch = useAppDispatch();
  const sendOnce = useSendOnce();
  return useMemo(
    () => ({
      sample: (test, gate) =>
        sendOnce(JSON.stringify(['sample', test.id, test.version, gate]), async key => {
          if (!needsPlaceAt(test, gate))
            return dispatch(changeTest(test, {status: 'sampled'}, key));
          const place = {
            status: test.status === 'submitted' ? ('scheduled' as const) : undefined,
            facilityId: gate.facilityId,
            slotDate: gate.today,
            overbook: true,
          };
          const placed = await dispatch(changeTest(test, place, `${key}.place`));
          // A repeat gets the test as it now stands, which the first try may have sampled.
          if (placed.refused || placed.now.status !== 'scheduled') return placed;
          return dispatch(
            changeTest(placed.now, {status: 'sampled'}, `${key}.${placed.now.version}`),
          );
        }),
      undo: test =>
        sendOnce(JSON.stringify(['undo', test.id, test.version]), key =>
          dispatch(undoSampling(test, key)),
        ),
    }),
    [dispatch, sendOnce],
  );
}
