import {useRef, type ReactElement} from 'react';
import {StyleSheet, type TextInput as NativeInput, type TextInputProps} from 'react-native';
import {TextInput} from 'react-native-paper';

import {Field, type FieldProps} from './Field';
import {useAppTheme} from '../../utils/appTheme';
import {radius} from '../ui/layout';

const inputTypes = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  paragraph: {multiline: true, numberOfLines: 4},
  lines: {multiline: true, autoCorrect: false},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  number: {inputMode: 'numeric'},
  decimal: {inputMode: 'decimal'},
  phone: {inputMode: 'tel'},
  ownMobile: {inputMode: 'tel', autoComplete: 'tel'},
  signInCode: {inputMode: 'numeric', autoComplete: 'one-time-code', autoFocus: true},
} satisfies Record<string, TextInputProps>;

interface Props extends FieldProps {
  inputType?: keyof typeof inputTypes;
  onSubmit?: () => unknown;
}

export function TextField({inputType = 'text', onSubmit, ...field}: Props): ReactElement {
  const {colors} = useAppTheme();
  const input = useRef<NativeInput>(null);
  return (
    <Field<string | number | null> {...field} input={input}>
      {({value, onChange, onBlur, error}) => (
        <TextInput
          ref={input}
          mode="outlined"
          aria-label={field.label}
          aria-invalid={error !== undefined}
          accessibilityHint={error}
          // A shared phone's browser must not offer one person's answers to the next.
          autoComplete="off"
          {...inputTypes[inputType]}
          value={String(value ?? '')}
          error={error !== undefined}
          onChangeText={onChange}
          // Passing through an empty field is no error until the form is sent.
          onBlur={value ? onBlur : undefined}
          onSubmitEditing={onSubmit && (() => void onSubmit())}
          outlineStyle={styles.outline}
          style={[{backgroundColor: colors.surface}, inputType === 'paragraph' && styles.paragraph]}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  outline: {borderRadius: radius},
  paragraph: {minHeight: 112},
});
