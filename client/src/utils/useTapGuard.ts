import {useEffect, useState} from 'react';

/** A second tap this soon was meant for whatever the first one hit. */
const doubleTapMs = 1000;

/** On for a moment after mounting, and after each change of what is under the finger. */
export function useTapGuard(scene = ''): {guarded: boolean; lift: () => void} {
  const [state, setState] = useState({scene, guarded: true});
  if (state.scene !== scene) setState({scene, guarded: true});
  useEffect(() => {
    const timer = setTimeout(() => setState({scene, guarded: false}), doubleTapMs);
    return () => clearTimeout(timer);
  }, [scene]);
  return {guarded: state.guarded, lift: () => setState({scene, guarded: false})};
}
