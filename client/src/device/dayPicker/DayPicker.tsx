import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useState, type ReactElement} from 'react';
import {Keyboard, Platform, StyleSheet, View} from 'react-native';
import {Button, useTheme} from 'react-native-paper';

import {ClearDayButton} from './ClearDayButton';
import type {DayPickerProps} from './dayPickerProps';

// The pickers deal in instants. Local noon is on the same day in every zone, clock changes included.
function localNoon(day: string): Date {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8)), 12);
}

function localDay(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}

function openingDay({value, min, max}: DayPickerProps): string {
  const day = value ?? localDay(new Date());
  if (min && day < min) return min;
  return max && day > max ? max : day;
}

export function DayPicker(props: DayPickerProps): ReactElement {
  const {label, value, min, max, onChange, display, invalid} = props;
  const {colors, dark, roundness} = useTheme();
  const [calendarShown, setCalendarShown] = useState(false);

  const firstDay = openingDay(props);
  const picker = {
    mode: 'date' as const,
    value: localNoon(firstDay),
    minimumDate: min ? localNoon(min) : undefined,
    maximumDate: max ? localNoon(max) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(localDay(date)),
  };

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(picker);
      return;
    }
    // iOS reports no tap on the day that is already marked, so that day must be the value.
    if (!calendarShown && firstDay !== value) onChange(firstDay);
    setCalendarShown(!calendarShown);
  }

  return (
    <View>
      <Button
        mode="outlined"
        icon="calendar"
        accessibilityLabel={`${label}, ${display}`}
        onPress={open}
        textColor={value ? colors.onSurface : colors.onSurfaceVariant}
        style={{borderRadius: roundness, borderColor: invalid ? colors.error : colors.outline}}
        contentStyle={styles.content}>
        {display}
      </Button>
      {calendarShown && value !== null && (
        <DateTimePicker
          {...picker}
          display="inline"
          accentColor={colors.primary}
          themeVariant={dark ? 'dark' : 'light'}
        />
      )}
      <ClearDayButton
        {...props}
        onChange={day => {
          setCalendarShown(false);
          onChange(day);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: {minHeight: 56, justifyContent: 'flex-start'},
});
