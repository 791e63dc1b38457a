import {useTheme, type MD3Theme} from 'react-native-paper';

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

export interface AppTheme extends MD3Theme {
  tones: Record<Tone, {background: string; foreground: string}>;
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
