import {weekdays, type Day} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CheckboxGroupField} from '../../components/form/ChoiceFields';
import {Field} from '../../components/form/Field';
import {FormSection} from '../../components/form/FormSection';
import {TextField} from '../../components/form/TextField';
import {layout} from '../../components/ui/layout';
import {DayPicker} from '../../device/dayPicker/DayPicker';
import {useDates} from '../clock/useDates';

export const emptyCalendar = {dailyCapacity: '', closedWeekdays: [], closedDates: [], closesAt: ''};

/** A picker for each date and an empty one after them, so that no date waits on an Add button. */
function ClosedDatesField(): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  return (
    <Field<Day[]>
      name="closedDates"
      label={t('field.closedDates')}
      hint={t('centreCalendar.datesHint')}>
      {({value: days, onChange}) => (
        <View style={layout.snug}>
          {[...days, null].map((day, index) => (
            <DayPicker
              key={index}
              label={t('centreCalendar.closedDate', {number: index + 1})}
              min={dates.today}
              value={day}
              display={day ? dates.day(day) : t('centreCalendar.addDate')}
              clearLabel={day ? t('centreCalendar.removeDate', {day: dates.day(day)}) : undefined}
              onChange={chosen =>
                onChange(
                  [...days.slice(0, index), chosen, ...days.slice(index + 1)].filter(
                    each => each !== null,
                  ),
                )
              }
            />
          ))}
        </View>
      )}
    </Field>
  );
}

export function CalendarFields(): ReactElement {
  const {t} = useTranslation();
  return (
    <FormSection title={t('centreCalendar.title')}>
      <TextField
        name="dailyCapacity"
        label={t('field.dailyCapacity')}
        hint={t('centreCalendar.capacityHint')}
        inputType="number"
      />
      <CheckboxGroupField
        name="closedWeekdays"
        label={t('field.closedWeekdays')}
        options={weekdays.map(value => ({value, label: t(`weekday.${value}`)}))}
      />
      <ClosedDatesField />
      <TextField
        name="closesAt"
        label={t('field.closesAt')}
        hint={t('centreCalendar.closesAtHint')}
      />
    </FormSection>
  );
}
