import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {layout, radius, touchTarget} from './layout';
import {Icon, type IconName} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: 'primary' | 'outlined' | 'text' | 'danger';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** For screen readers, where several buttons on a screen share a label. */
  accessibilityLabel?: string;
}

/** Paper's own button cuts its label to one line, which large text and Hindi do not fit. */
export function Button(props: ButtonProps): ReactElement {
  const {label, onPress, variant = 'outlined', icon, loading = false, disabled = false} = props;
  const {colors} = useAppTheme();
  const variants = {
    primary: {foreground: colors.onPrimary, background: colors.primary, border: colors.primary},
    outlined: {foreground: colors.primary, background: colors.surface, border: colors.outline},
    text: {foreground: colors.primary, background: 'transparent', border: 'transparent'},
    danger: {foreground: colors.error, background: colors.surface, border: colors.error},
  };
  const {foreground, background, border} = variants[variant];
  return (
    <TouchableRipple
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      borderless
      rippleColor={variant === 'primary' ? colors.inversePrimary : undefined}
      onPress={() => void onPress()}
      style={[
        styles.button,
        {backgroundColor: background, borderColor: border},
        disabled && styles.off,
      ]}>
      <View style={[styles.content, variant === 'text' && styles.bare]}>
        {loading ? (
          <View aria-hidden>
            <ActivityIndicator color={foreground} />
          </View>
        ) : (
          icon && <Icon name={icon} size={20} color={foreground} />
        )}
        <Text variant="labelLarge" style={[layout.shrink, layout.centred, {color: foreground}]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: radius, borderWidth: 1, maxWidth: '100%'},
  off: {opacity: 0.5},
  content: {
    minHeight: touchTarget - 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  bare: {paddingHorizontal: 10},
});
