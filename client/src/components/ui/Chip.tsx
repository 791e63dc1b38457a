import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {layout, radius, touchTarget, useTextWidth} from './layout';
import {pressedBySpaceBar} from '../../device/accessibility/spaceBar';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** A word on its state, such as why it cannot be chosen. */
  note?: string;
  disabled?: boolean;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
  dense?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Chip(props: ChipProps): ReactElement {
  const {role, label, detail, note, disabled, checked, onPress, style} = props;
  const {dense = detail !== undefined} = props;
  const {colors} = useAppTheme();
  const unchecked = disabled ? colors.onSurfaceVariant : colors.onSurface;
  const foreground = checked ? colors.onPrimary : unchecked;
  const box = checked ? 'checkbox-marked' : 'checkbox-blank-outline';
  return (
    <TouchableRipple
      role={role}
      aria-label={[...label.split('\n'), detail, note].filter(Boolean).join(', ')}
      aria-checked={checked}
      disabled={disabled}
      borderless
      onPress={onPress}
      {...(!disabled && pressedBySpaceBar(onPress))}
      style={[
        styles.chip,
        checked
          ? {backgroundColor: colors.primary, borderColor: colors.primary}
          : {backgroundColor: colors.surface, borderColor: colors.outline},
        disabled && !checked && [styles.off, {backgroundColor: colors.background}],
        style,
      ]}>
      <View style={[styles.content, dense && styles.dense]}>
        {role === 'checkbox' && <Icon name={box} size={20} color={foreground} />}
        <View style={layout.shrink}>
          <Text
            variant={dense ? 'labelMedium' : 'labelLarge'}
            style={[{color: foreground}, role === 'radio' && layout.centred]}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="bodySmall" style={[layout.centred, {color: foreground}]}>
              {detail}
            </Text>
          )}
          {note !== undefined && (
            <Text variant="bodySmall" style={[layout.centred, layout.strong, {color: foreground}]}>
              {note}
            </Text>
          )}
        </View>
      </View>
    </TouchableRipple>
  );
}

const fourColumnWidth = 360;

interface RadioGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Equal columns, for a run of days. */
  grid?: boolean;
  /** Three to a line with smaller text, to leave a phone's screen to the list below. */
  dense?: boolean;
}

export function RadioGroup<Value>(props: RadioGroupProps<Value>): ReactElement {
  const {label, options, value, onChange, grid, dense} = props;
  const cell = useTextWidth() >= fourColumnWidth ? styles.quarter : styles.half;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[layout.wrap, styles.group, grid && layout.spread, dense && layout.tight]}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          detail={option.detail}
          note={option.note}
          disabled={option.disabled}
          checked={option.value === value}
          onPress={() => onChange(option.value)}
          dense={dense}
          style={[grid && cell, dense && styles.third]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {alignItems: 'stretch'},
  chip: {borderRadius: radius, borderWidth: 1, maxWidth: '100%', justifyContent: 'center'},
  off: {borderStyle: 'dashed'},
  third: {flexGrow: 1, flexBasis: '30%'},
  // Minimums only, so that a day's cell widens rather than break its word.
  quarter: {minWidth: '22.5%'},
  half: {minWidth: '48%'},
  content: {
    minHeight: touchTarget - 2,
    minWidth: touchTarget + 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  dense: {minWidth: 0, paddingHorizontal: 0},
});
