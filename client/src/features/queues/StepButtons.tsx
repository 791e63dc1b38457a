import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Step} from './steps';
import {Action} from '../../components/Action';

interface Props {
  steps: Step[];
  onStep: (step: Step) => void;
}

export function StepButtons({steps, onStep}: Props): ReactElement[] {
  const {t} = useTranslation();
  return steps.map((step, index) => {
    const look = index === 0 ? 'main' : 'outlined';
    return (
      <Action
        key={step}
        look={step === 'cancelled' ? 'danger' : look}
        label={t(`step.${step}`)}
        onPress={() => onStep(step)}
      />
    );
  });
}
