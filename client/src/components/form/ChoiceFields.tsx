import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Field, type FieldProps} from './Field';
import {Chip, RadioGroup, type Option} from '../ui/Chip';
import {layout} from '../ui/layout';

interface RadioGroupFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  grid?: boolean;
  onValueChange?: (value: Value) => void;
}

export function RadioGroupField<Value>({
  options,
  grid,
  onValueChange,
  ...field
}: RadioGroupFieldProps<Value>): ReactElement {
  return (
    <Field<Value | null> {...field}>
      {({value, onChange}) => (
        <RadioGroup
          label={field.label}
          options={options}
          grid={grid}
          value={value}
          onChange={chosen => {
            onChange(chosen);
            onValueChange?.(chosen);
          }}
        />
      )}
    </Field>
  );
}

export function YesNoField(field: FieldProps): ReactElement {
  const {t} = useTranslation();
  const options = [
    {value: true, label: t('common.yes')},
    {value: false, label: t('common.no')},
  ];
  return <RadioGroupField {...field} options={options} />;
}

export function CheckboxGroupField({
  options,
  ...field
}: FieldProps & {options: Option<string>[]}): ReactElement {
  return (
    <Field<string[]> {...field}>
      {({value: chosen, onChange}) => (
        <View role="group" aria-label={field.label} style={layout.wrap}>
          {options.map(({value, label}) => (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              checked={chosen.includes(value)}
              onPress={() =>
                onChange(
                  chosen.includes(value)
                    ? chosen.filter(other => other !== value)
                    : [...chosen, value],
                )
              }
            />
          ))}
        </View>
      )}
    </Field>
  );
}

export function CheckboxField(field: FieldProps): ReactElement {
  return (
    <Field<boolean> {...field} labelHidden>
      {({value, onChange}) => (
        <Chip
          role="checkbox"
          label={field.label}
          checked={value}
          onPress={() => onChange(!value)}
          style={styles.checkbox}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  checkbox: {alignSelf: 'flex-start'},
});
