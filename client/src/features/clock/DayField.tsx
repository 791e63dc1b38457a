import type {Day} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDates} from './useDates';
import {Field, type FieldProps} from '../../components/form/Field';
import {DayPicker} from '../../device/dayPicker/DayPicker';

interface DayFieldProps extends FieldProps {
  min?: Day;
  max?: Day;
  optional?: boolean;
}

export function DayField({min, max, optional, ...field}: DayFieldProps): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  return (
    <Field<Day | null> {...field}>
      {({value, onChange, error}) => (
        <DayPicker
          {...{min, max, value, onChange}}
          label={field.label}
          display={value ? dates.day(value) : t('common.chooseDay')}
          clearLabel={optional ? t('common.clearDay') : undefined}
          invalid={error !== undefined}
        />
      )}
    </Field>
  );
}
