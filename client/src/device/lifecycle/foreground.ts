import {AppState} from 'react-native';

export function onForeground(handler: () => void): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') handler();
  });
  return () => subscription.remove();
}
