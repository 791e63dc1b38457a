import {useRef, type ReactElement} from 'react';
import {StyleSheet, type TextInput as NativeInput, type TextInputProps} from 'react-native';
import {TextInput} from 'react-native-paper';

import {Field, type FieldProps} from './Field';
import {radius} from './layout';
import {useAppTheme} from '../utils/appTheme';

const typings = {
  words: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  paragraph: {multiline: true, numberOfLines: 4},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  number: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  phone: {inputMode: 'tel'},
  ownMobile: {inputMode: 'tel', autoComplete: 'tel'},
  signInCode: {inputMode: 'numeric', autoComplete: 'one-time-code', autoFocus: true},
} satisfies Record<string, TextInputProps>;

interface Props extends FieldProps {
  typing?: keyof typeof typings;
  onSubmit?: () => unknown;
}

export function TextField({typing = 'words', onSubmit, ...field}: Props): ReactElement {
  const {colors} = useAppTheme();
  const input = useRef<NativeInput>(null);
  return (
    <Field<string | number | null> {...field} input={input}>
      {({value, onChange, onBlur, fault}) => (
        <TextInput
          ref={input}
          mode="outlined"
          aria-label={field.label}
          aria-invalid={fault !== undefined}
          accessibilityHint={fault}
          // A shared phone's browser must not offer one person's answers to the next.
          autoComplete="off"
          {...typings[typing]}
          value={String(value ?? '')}
          error={fault !== undefined}
          onChangeText={onChange}
          // Passing through an empty field is no fault until the form is sent.
          onBlur={value ? onBlur : undefined}
          onSubmitEditing={onSubmit && (() => void onSubmit())}
          outlineStyle={styles.outline}
          style={[{backgroundColor: colors.surface}, typing === 'paragraph' && styles.paragraph]}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: {borderRadius: radius},
  paragraph: {minHeight: 112},
});
