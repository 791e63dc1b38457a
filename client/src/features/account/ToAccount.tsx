import {useEffect} from 'react';

import type {ScreenProps} from '../navigation/routes';

/** Unlike an alias, it changes the browser's address, which the next person would inherit. */
export function ToAccount({navigation}: ScreenProps<'DeleteAccount'>): null {
  useEffect(() => navigation.replace('Account'), [navigation]);
  return null;
}
