import {layout} from '../../components/ui/layout';
import {themedStyles} from '../../utils/appTheme';

export const rowTextStyles = themedStyles(({colors, fonts}) => ({
  title: {...fonts.titleSmall, color: colors.onSurface},
  plain: {...fonts.bodyMedium, color: colors.onSurface},
  quiet: {...fonts.bodyMedium, color: colors.onSurfaceVariant},
  small: {...fonts.bodySmall, color: colors.onSurfaceVariant},
  asked: {...fonts.bodySmall, ...layout.strong, color: colors.primary},
  alarming: {...fonts.bodyMedium, ...layout.strong, color: colors.error},
  warning: {...layout.strong, color: colors.error},
  button: {...fonts.labelLarge, ...layout.centred, color: colors.primary},
}));

export const rowColours = themedStyles(({colors}) => ({
  listed: {backgroundColor: colors.surface, borderColor: colors.outlineVariant},
  changed: {backgroundColor: colors.background, borderColor: colors.outlineVariant},
  selected: {backgroundColor: colors.primaryContainer, borderColor: colors.outlineVariant},
  button: {borderColor: colors.outline},
}));
