import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {layout, radius, touchTarget} from './layout';
import {Icon, type IconName} from '../device/Icon';
import {useAppTheme} from '../utils/appTheme';

export interface ActionProps {
  label: string;
  onPress: () => unknown;
  look?: 'main' | 'outlined' | 'text' | 'danger';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where several buttons on a screen share a label. */
  spokenLabel?: string;
}

/** Paper's own button cuts its label to one line, which large text and Hindi do not fit. */
export function Action(props: ActionProps): ReactElement {
  const {label, onPress, look = 'outlined', icon, busy = false, disabled = false} = props;
  const {colors} = useAppTheme();
  const looks = {
    main: {ink: colors.onPrimary, ground: colors.primary, edge: colors.primary},
    outlined: {ink: colors.primary, ground: colors.surface, edge: colors.outline},
    text: {ink: colors.primary, ground: 'transparent', edge: 'transparent'},
    danger: {ink: colors.error, ground: colors.surface, edge: colors.error},
  };
  const {ink, ground, edge} = looks[look];
  return (
    <TouchableRipple
      role="button"
      aria-label={props.spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      borderless
      rippleColor={look === 'main' ? colors.inversePrimary : undefined}
      onPress={() => void onPress()}
      style={[styles.button, {backgroundColor: ground, borderColor: edge}, disabled && styles.off]}>
      <View style={[styles.content, look === 'text' && styles.bare]}>
        {busy ? (
          <View aria-hidden>
            <ActivityIndicator color={ink} />
          </View>
        ) : (
          icon && <Icon name={icon} size={20} color={ink} />
        )}
        <Text variant="labelLarge" style={[layout.shrink, layout.centred, {color: ink}]}>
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
