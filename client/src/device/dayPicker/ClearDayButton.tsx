import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from 'react-native-paper';

import type {DayPickerProps} from './dayPickerProps';

export function ClearDayButton({value, clearLabel, onChange}: DayPickerProps): ReactElement | null {
  if (!clearLabel || value === null) return null;
  return (
    <Button onPress={() => onChange(null)} style={styles.button} contentStyle={styles.content}>
      {clearLabel}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start'},
  content: {minHeight: 48},
});
