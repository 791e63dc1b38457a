import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {StaffTransition} from './transitions';
import {Button} from '../../components/ui/Button';

interface Props {
  transitions: StaffTransition[];
  onTransition: (transition: StaffTransition) => void;
}

export function TransitionButtons({transitions, onTransition}: Props): ReactElement[] {
  const {t} = useTranslation();
  return transitions.map((transition, index) => {
    const variant = index === 0 ? 'primary' : 'outlined';
    return (
      <Button
        key={transition}
        variant={transition === 'cancelled' ? 'danger' : variant}
        label={t(`transition.${transition}`)}
        onPress={() => onTransition(transition)}
      />
    );
  });
}
