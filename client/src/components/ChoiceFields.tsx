import {genders, type Day} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {Choice, Choices, type Option} from './Choice';
import {Field, type FieldProps} from './Field';
import {Picker, type PickerProps} from './Picker';
import {Empty} from './States';
import {OnceSynced} from './Synced';
import {layout} from './layout';
import {DayPicker} from '../device/DayPicker';
import {useDates} from '../utils/dates';
import {selectDistricts} from '../utils/referenceSlice';

interface OneOfProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  grid?: boolean;
  onChosen?: (value: Value) => void;
}

export function OneOfField<Value>({
  options,
  grid,
  onChosen,
  ...field
}: OneOfProps<Value>): ReactElement {
  return (
    <Field<Value | null> {...field}>
      {({value, onChange}) => (
        <Choices
          label={field.label}
          options={options}
          grid={grid}
          value={value}
          onChange={chosen => {
            onChange(chosen);
            onChosen?.(chosen);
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
  return <OneOfField {...field} options={options} />;
}

export function GenderField(): ReactElement {
  const {t} = useTranslation();
  const options = genders.map(value => ({value, label: t(`gender.${value}`)}));
  return <OneOfField name="gender" label={t('field.gender')} options={options} />;
}

export function SomeOfField({
  options,
  ...field
}: FieldProps & {options: Option<string>[]}): ReactElement {
  return (
    <Field<string[]> {...field}>
      {({value: chosen, onChange}) => (
        <View role="group" aria-label={field.label} style={layout.wrap}>
          {options.map(({value, label}) => (
            <Choice
              key={value}
              role="checkbox"
              label={label}
              chosen={chosen.includes(value)}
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

export function TickField(field: FieldProps): ReactElement {
  return (
    <Field<boolean> {...field} labelHidden>
      {({value, onChange}) => (
        <Choice
          role="checkbox"
          label={field.label}
          chosen={value}
          onPress={() => onChange(!value)}
          style={styles.tick}
        />
      )}
    </Field>
  );
}

type PickerFieldProps = FieldProps &
  Pick<PickerProps, 'options' | 'noneLabel' | 'empty'> & {onChosen?: () => void};

export function PickerField({
  options,
  noneLabel,
  empty,
  onChosen,
  ...field
}: PickerFieldProps): ReactElement {
  return (
    <Field<string | null> {...field}>
      {({value, onChange, fault}) => (
        <Picker
          {...{options, noneLabel, empty, value}}
          onChange={id => {
            onChange(id);
            if (id !== value) onChosen?.();
          }}
          label={field.label}
          invalid={fault !== undefined}
        />
      )}
    </Field>
  );
}

export function DistrictField(field: Omit<PickerFieldProps, 'options' | 'empty'>): ReactElement {
  const {t} = useTranslation();
  const districts = useSelector(selectDistricts);
  const empty = (
    <OnceSynced name="districts">
      <Empty icon="map-marker" title={t('common.noDistricts')} />
    </OnceSynced>
  );
  return <PickerField {...field} options={districts} empty={empty} />;
}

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
      {({value, onChange, fault}) => (
        <DayPicker
          {...{min, max, value, onChange}}
          label={field.label}
          display={value ? dates.day(value) : t('common.chooseDay')}
          clearLabel={optional ? t('common.clearDay') : undefined}
          invalid={fault !== undefined}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tick: {alignSelf: 'flex-start'},
});
