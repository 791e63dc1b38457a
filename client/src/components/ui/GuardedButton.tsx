import type {ReactElement} from 'react';

import {Button, type ButtonProps} from './Button';
import {useTapGuard} from '../../utils/useTapGuard';

/** For a button that may appear under a finger, and must not take the rest of a double tap. */
export function GuardedButton(props: ButtonProps): ReactElement {
  const {guarded} = useTapGuard();
  return <Button {...props} disabled={guarded || props.disabled} />;
}
