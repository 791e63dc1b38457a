import {DarkTheme, DefaultTheme, type Theme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import {darkPalette, lightPalette} from './palettes';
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

function themeOf(base: MD3Theme, {colors, tones}: typeof lightPalette): AppTheme {
  return {...base, fonts, tones, roundness: 12, colors: {...base.colors, ...colors}};
}

export const lightTheme = themeOf(MD3LightTheme, lightPalette);
export const darkTheme = themeOf(MD3DarkTheme, darkPalette);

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
