import {fieldErrorCodeOf} from '@covid-health/domain';
import {use, useEffect, useRef, type ReactElement, type RefObject} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from 'react-native-paper';

import {announce} from '../../device/accessibility/announce';
import {focusOn} from '../../device/accessibility/focus';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';
import {ScrollIntoViewContext} from '../ui/Screen';
import {Muted} from '../ui/Text';
import {layout} from '../ui/layout';

export interface FieldProps {
  /** The field's path in the surrounding form. */
  name: string;
  label: string;
  hint?: string;
}

interface Control<Value> {
  value: Value;
  onChange: (value: Value) => void;
  onBlur: () => void;
  error: string | undefined;
}

interface Props<Value> extends FieldProps {
  /** What takes the focus when this is the form's first error, if not the field as a whole. */
  input?: RefObject<{focus: () => void} | null>;
  /** The control says the label itself. */
  labelHidden?: boolean;
  children: (control: Control<Value>) => ReactElement;
}

export function FieldErrorText({text}: {text: string}): ReactElement {
  const {colors} = useAppTheme();
  useEffect(() => announce(text), [text]);
  return (
    <View style={[layout.row, layout.snug]}>
      <Icon name="alert-circle" size={18} color={colors.error} />
      <Text variant="bodyMedium" style={[layout.fill, {color: colors.error}]}>
        {text}
      </Text>
    </View>
  );
}

/** A label, a control and its error, joined to the form in context. */
export function Field<Value>({
  name,
  label,
  hint,
  input,
  labelHidden,
  children,
}: Props<Value>): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name});
  const {ref: register, value, onChange, onBlur} = field;
  const scrollIntoView = use(ScrollIntoViewContext);
  const frame = useRef<View>(null);
  useEffect(() => {
    register({
      focus: () => {
        if (input) input.current?.focus();
        else focusOn(frame.current);
        scrollIntoView(frame.current);
      },
    });
  }, [register, scrollIntoView, input]);

  const error = fieldState.error && t(`fieldError.${fieldErrorCodeOf(fieldState.error.message)}`);
  return (
    <View ref={frame} collapsable={false} style={layout.snug}>
      {!labelHidden && (
        <View>
          <Text variant="titleSmall">{label}</Text>
          {hint && <Muted>{hint}</Muted>}
        </View>
      )}
      {children({value, onChange, onBlur, error})}
      {error && <FieldErrorText text={error} />}
    </View>
  );
}
