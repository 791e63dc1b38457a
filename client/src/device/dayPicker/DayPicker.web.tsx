import type {CSSProperties, ReactElement} from 'react';
import {View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {ClearDayButton} from './ClearDayButton';
import type {DayPickerProps} from './dayPickerProps';

// With no maximum, browsers let a year run to six digits.
const LAST_DAY = '9999-12-31';

export function DayPicker(props: DayPickerProps): ReactElement {
  const {label, value, min, max = LAST_DAY, onChange, invalid = false} = props;
  const {colors, dark, fonts, roundness} = useTheme();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 50,
    padding: '0 16px',
    border: invalid ? `2px solid ${colors.error}` : `1px solid ${colors.outline}`,
    borderRadius: roundness,
    outlineColor: colors.primary,
    background: colors.surface,
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    fontFamily: fonts.bodyLarge.fontFamily,
    fontSize: fonts.bodyLarge.fontSize,
  };

  return (
    <View>
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={event => onChange(event.target.value || null)}
        style={style}
      />
      <ClearDayButton {...props} />
    </View>
  );
}
