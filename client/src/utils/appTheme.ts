import {useTheme, type MD3Theme} from 'react-native-paper';

export type Tone = 'info' | 'good' | 'warning' | 'bad' | 'neutral';

export interface AppTheme extends MD3Theme {
  tones: Record<Tone, {ground: string; ink: string}>;
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
