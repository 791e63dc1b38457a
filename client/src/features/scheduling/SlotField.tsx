import {bookableDays, lastSlotDay, type Day, type Facility} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {loadText, markOf} from './dayLoad';
import {useCentreDays} from './useTestCentres';
import {Field} from '../../components/form/Field';
import {Button} from '../../components/ui/Button';
import {Chip, RadioGroup} from '../../components/ui/Chip';
import {layout} from '../../components/ui/layout';
import {DayPicker} from '../../device/dayPicker/DayPicker';
import {useDates} from '../clock/useDates';

interface Props {
  /** Whose loads the days show, if there is only one. */
  centre?: Facility;
  /** Offers choosing no day, under this name. */
  noneLabel?: string;
  onValueChange?: () => void;
}

export function SlotField({centre, noneLabel, onValueChange}: Props): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const [later, setLater] = useState(false);
  const days = useCentreDays(centre);
  const options = bookableDays(dates.today).map(value => {
    const day = days?.find(({date}) => date === value);
    const mark = day && markOf(day);
    return {
      value,
      label: dates.dayParts(value).join('\n'),
      detail: day ? loadText(day, t) : '',
      note: mark && t(`week.mark.${mark}`),
    };
  });
  const label = t('queue.slot');
  return (
    <Field<Day | null> name="slotDate" label={label}>
      {({value, onChange}) => {
        const choose = (day: Day | null): void => {
          onChange(day);
          onValueChange?.();
        };
        return (
          <View style={layout.snug}>
            {noneLabel && (
              <Chip role="radio" label={noneLabel} checked={!value} onPress={() => choose(null)} />
            )}
            <RadioGroup grid label={label} options={options} value={value} onChange={choose} />
            {later ? (
              <DayPicker
                label={t('queue.laterDay')}
                min={dates.today}
                max={lastSlotDay(dates.today)}
                value={value}
                display={value ? dates.day(value) : t('common.chooseDay')}
                onChange={choose}
              />
            ) : (
              <Button
                variant="text"
                icon="calendar"
                label={t('queue.laterDay')}
                onPress={() => setLater(true)}
              />
            )}
          </View>
        );
      }}
    </Field>
  );
}
