import {StyleSheet} from 'react-native';
import {useTheme, type MD3Theme} from 'react-native-paper';

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

export interface AppTheme extends MD3Theme {
  tones: Record<Tone, {background: string; foreground: string}>;
}

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Made once for each theme: a browser gets classes, where it would get inline styles for every row. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesOf: (theme: AppTheme) => Styles,
): (theme: AppTheme) => Styles {
  const byTheme = new WeakMap<AppTheme, Styles>();
  return theme => {
    const styles = byTheme.get(theme) ?? StyleSheet.create(stylesOf(theme));
    byTheme.set(theme, styles);
    return styles;
  };
}
