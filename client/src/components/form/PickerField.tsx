import type {ReactElement} from 'react';

import {Field, type FieldProps} from './Field';
import {Picker, type PickerProps} from '../ui/Picker';

export type PickerFieldProps = FieldProps &
  Pick<PickerProps, 'options' | 'noneLabel' | 'empty'> & {onValueChange?: () => void};

export function PickerField({
  options,
  noneLabel,
  empty,
  onValueChange,
  ...field
}: PickerFieldProps): ReactElement {
  return (
    <Field<string | null> {...field}>
      {({value, onChange, error}) => (
        <Picker
          {...{options, noneLabel, empty, value}}
          onChange={id => {
            onChange(id);
            if (id !== value) onValueChange?.();
          }}
          label={field.label}
          invalid={error !== undefined}
        />
      )}
    </Field>
  );
}
