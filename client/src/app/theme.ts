import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import type {AppTheme} from '../utils/appTheme';

// No letter spacing, which breaks the headline that joins Devanagari letters, and lines tall enough
// for its vowel signs.
function face(
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '500' | '600' = '400',
): Partial<MD3Theme['fonts']['bodyLarge']> {
  return {fontSize, lineHeight, fontWeight, letterSpacing: 0};
}

const fonts = configureFonts({
  config: {
    headlineMedium: face(26, 36),
    headlineSmall: face(24, 34),
    titleLarge: face(21, 30),
    titleMedium: face(17, 25, '600'),
    titleSmall: face(15, 22, '600'),
    labelLarge: face(15, 22, '500'),
    labelMedium: face(13, 19, '500'),
    bodyLarge: face(16, 24),
    bodyMedium: face(14, 21),
    bodySmall: face(13, 19),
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
    info: {ground: '#E0E7FC', ink: '#172D70'},
    good: {ground: '#D9F2E1', ink: '#0E4D2A'},
    warning: {ground: '#FDEFC8', ink: '#5C4100'},
    bad: {ground: '#FCE1DE', ink: '#85160F'},
    neutral: {ground: '#E5E7EF', ink: '#343948'},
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
    info: {ground: '#222F58', ink: '#D5DFFF'},
    good: {ground: '#153B27', ink: '#B9EFCB'},
    warning: {ground: '#43340C', ink: '#FBE2A0'},
    bad: {ground: '#511C18', ink: '#FFD7D2'},
    neutral: {ground: '#2B3040', ink: '#D7DAE6'},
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
