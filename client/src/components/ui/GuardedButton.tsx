import {useEffect, useState, type ReactElement} from 'react';

import {Button, type ButtonProps} from './Button';

/** A second tap this soon was meant for whatever the first one hit. */
export const doubleTapMs = 1000;

/** For a button that may appear under a finger, and must not take the rest of a double tap. */
export function GuardedButton(props: ButtonProps): ReactElement {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} disabled={!ready || props.disabled} />;
}
