import {memo} from 'react';
import {StyleSheet, Text, type TextStyle} from 'react-native';

import {layout} from '../../components/ui/layout';
import type {AppTheme} from '../../utils/appTheme';

type TextStyles = Record<
  'title' | 'plain' | 'quiet' | 'small' | 'asked' | 'alarming' | 'warning' | 'button',
  TextStyle
>;

const stylesByTheme = new WeakMap<AppTheme, TextStyles>();

/** Made once for each theme: a browser gets classes, where it would get inline styles for every row. */
export function rowTextStyles(theme: AppTheme): TextStyles {
  const {colors, fonts} = theme;
  const styles =
    stylesByTheme.get(theme) ??
    StyleSheet.create<TextStyles>({
      title: {...fonts.titleSmall, color: colors.onSurface},
      plain: {...fonts.bodyMedium, color: colors.onSurface},
      quiet: {...fonts.bodyMedium, color: colors.onSurfaceVariant},
      small: {...fonts.bodySmall, color: colors.onSurfaceVariant},
      asked: {...fonts.bodySmall, ...layout.strong, color: colors.primary},
      alarming: {...fonts.bodyMedium, ...layout.strong, color: colors.error},
      warning: {...layout.strong, color: colors.error},
      button: {...fonts.labelLarge, ...layout.centred, color: colors.primary},
    });
  stylesByTheme.set(theme, styles);
  return styles;
}

/** A recycled row mostly says what the last one did: the same day, centre and button. */
export const RowText = memo(Text);
