import type {ReactElement} from 'react';

import {Field, type FieldProps} from './Field';
import {Picker, type PickerProps} from '../ui/Picker';

export type PickerFieldProps = FieldProps &
  Pick<PickerProps, 'options' | 'noneLabel' | 'empty' | 'renderExtra'> & {
    onValueChange?: () => void;
  };

export function PickerField({
  options,
  noneLabel,
  empty,
  renderExtra,
  onValueChange,
  ...field
}: PickerFieldProps): ReactElement {
  return (
    <Field<string | null> {...field}>
      {({value, onChange, error}) => (
        <Picker
          {...{options, noneLabel, empty, renderExtra, value}}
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
