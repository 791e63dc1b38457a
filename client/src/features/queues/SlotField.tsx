import {bookableDays, type Day} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useDueCountsQuery} from './queuesApi';
import {Field} from '../../components/form/Field';
import {Button} from '../../components/ui/Button';
import {Chip, RadioGroup} from '../../components/ui/Chip';
import {layout} from '../../components/ui/layout';
import {DayPicker} from '../../device/dayPicker/DayPicker';
import {useDates} from '../clock/useDates';

export const eachPreferred = 'preferred';

/** The centres whose load is shown: the listed ones, or else all in the district or the state. */
export interface Centres {
  facilityIds?: string[];
  districtId?: string;
}

export function SlotField({
  centres,
  offerPreferred,
}: {
  centres: Centres;
  offerPreferred: boolean;
}): ReactElement {
  const {facilityIds, districtId} = centres;
  const {t} = useTranslation();
  const dates = useDates();
  const [later, setLater] = useState(false);
  const single = facilityIds?.length === 1;
  const {data} = useDueCountsQuery(single ? {facilityId: facilityIds[0]} : {districtId});
  const dueOn = (day: Day): number | undefined =>
    data?.items
      .filter(due => due.day === day && (facilityIds?.includes(due.facilityId) ?? true))
      .reduce((sum, {count}) => sum + count, 0);
  const days = bookableDays(dates.today).map(value => {
    const due = dueOn(value);
    return {
      value,
      label: dates.dayParts(value).join('\n'),
      detail: due === undefined ? '' : t('queue.due', {due}),
    };
  });
  const label = t('queue.slot');
  return (
    <Field<string | null>
      name="slotDate"
      label={label}
      hint={t(single ? 'queue.dueAtCentre' : 'queue.dueAtCentres')}>
      {({value, onChange}) => {
        const day = value === eachPreferred ? null : value;
        return (
          <View style={layout.snug}>
            {offerPreferred && (
              <Chip
                role="radio"
                label={t('queue.eachPreferred')}
                checked={value === eachPreferred}
                onPress={() => onChange(eachPreferred)}
              />
            )}
            <RadioGroup grid label={label} options={days} value={value} onChange={onChange} />
            {later ? (
              <DayPicker
                label={t('queue.laterDay')}
                min={dates.today}
                value={day}
                display={day ? dates.day(day) : t('common.chooseDay')}
                onChange={onChange}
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
