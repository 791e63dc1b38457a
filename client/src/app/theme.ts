import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import type {AppTheme} from '../utils/appTheme';

// No letter spacing, which breaks the headline that joins Devanagari letters, and lines tall enough
// for its vowel signs.
function font(
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '500' | '600' = '400',
): Partial<MD3Theme['fonts']['bodyLarge']> {
  return {fontSize, lineHeight, fontWeight, letterSpacing: 0};
}

const fonts = configureFonts({
  config: {
    headlineMedium: font(26, 36),
    headlineSmall: font(24, 34),
    titleLarge: font(21, 30),
    titleMedium: font(17, 25, '600'),
    titleSmall: font(15, 22, '600'),
    labelLarge: font(15, 22, '500'),
    labelMedium: font(13, 19, '500'),
    bodyLarge: font(16, 24),
    bodyMedium: font(14, 21),
    bodySmall: font(13, 19),
  },
});

function themeOf(
  base: MD3Theme,
  colors: Partial<MD3Theme['colors']>,
  tones: AppTheme['tones'],
): AppTheme {
  return {...base, fonts, tones, roundness: 12, colors: {...base.colors, ...colors}};
}

export const lightTheme = themeOf(
  MD3LightTheme,
  {
    primary: '#1F3A8A',
    onPrimary: '#FFFFFF',
    primaryContainer: '#E4EAFB',
    inversePrimary: '#B3C5FF',
    background: '#F3F4F8',
    surface: '#FFFFFF',
    surfaceVariant: '#E5E7EF',
    onSurface: '#171A24',
    onSurfaceVariant: '#4A4F60',
    inverseSurface: '#272B38',
    outline: '#767C8F',
    outlineVariant: '#D8DBE6',
    error: '#A8201A',
    backdrop: 'rgba(13, 17, 32, 0.55)',
  },
  {
    info: {background: '#E0E7FC', foreground: '#172D70'},
    success: {background: '#D9F2E1', foreground: '#0E4D2A'},
    warning: {background: '#FDEFC8', foreground: '#5C4100'},
    error: {background: '#FCE1DE', foreground: '#85160F'},
    neutral: {background: '#E5E7EF', foreground: '#343948'},
  },
);

export const darkTheme = themeOf(
  MD3DarkTheme,
  {
    primary: '#B3C5FF',
    onPrimary: '#0E2160',
    primaryContainer: '#232F55',
    inversePrimary: '#1F3A8A',
    background: '#0F1219',
    surface: '#1A1E29',
    surfaceVariant: '#2B3040',
    onSurface: '#E7E9F2',
    onSurfaceVariant: '#B4B9CB',
    inverseSurface: '#E7E9F2',
    outline: '#868CA1',
    outlineVariant: '#323849',
    error: '#FFB4AB',
    backdrop: 'rgba(0, 0, 0, 0.75)',
  },
  {
    info: {background: '#222F58', foreground: '#D5DFFF'},
    success: {background: '#153B27', foreground: '#B9EFCB'},
    warning: {background: '#43340C', foreground: '#FBE2A0'},
    error: {background: '#511C18', foreground: '#FFD7D2'},
    neutral: {background: '#2B3040', foreground: '#D7DAE6'},
  },
);

export function navigationThemeOf({dark, colors}: AppTheme): Theme {
  const base = dark ? DarkTheme : DefaultTheme;
  const {primary, background, surface, onSurface, outlineVariant} = colors;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary,
      background,
      card: surface,
      text: onSurface,
      border: outlineVariant,
    },
  };
}
