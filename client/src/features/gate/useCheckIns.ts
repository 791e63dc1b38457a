import type {Gate} from '@covid-health/domain';
import {useState} from 'react';

import type {Step} from './describeStep';
import type {StepResult, TestRow} from './gateApi';
import {useSamplingSteps} from './useSamplingSteps';
import {caught, type ApiError} from '../../api/ApiError';

interface Asked {
  step: Step;
  /** As the clerk saw it, which is what a retry must send. */
  test: TestRow;
  gate: Gate;
}

/** It is on its way until it has a result or an error. */
export interface CheckIn extends Asked {
  result?: StepResult;
  error?: ApiError;
}

export interface CheckIns {
  /** Oldest first, and at most one for each test. */
  all: CheckIn[];
  take: (asked: Asked) => Promise<void>;
  dismissErrors: () => void;
  /** The row, or a later version of it that a step here has brought. */
  latest: (row: TestRow) => TestRow;
}

/** The clerk goes on to the next person without waiting, so no step's outcome hides another's. */
export function useCheckIns(): CheckIns {
  const steps = useSamplingSteps();
  const [all, setAll] = useState<CheckIn[]>([]);
  const [read, setRead] = useState<ReadonlyMap<string, TestRow>>(new Map());

  const take = async ({step, test, gate}: Asked): Promise<void> => {
    const sending = {step, test, gate};
    setAll(before => [...before.filter(each => !each.result && each.test.id !== test.id), sending]);
    const finish = (outcome: Partial<CheckIn>): void =>
      setAll(before => before.map(each => (each === sending ? {...each, ...outcome} : each)));
    try {
      const result = await steps[step](test, gate);
      setRead(before => new Map(before).set(test.id, result.now));
      finish({result});
    } catch (thrown) {
      finish({error: caught(thrown)});
    }
  };

  return {
    all,
    take,
    dismissErrors: () => setAll(before => before.filter(({error}) => !error)),
    latest: row => {
      const known = read.get(row.id);
      return known && known.version > row.version ? known : row;
    },
  };
}
