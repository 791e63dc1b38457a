import {addDays, dayAt, minuteMs, partsOf, type Day} from '@covid-health/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {useToday} from './useClock';
import {dayNames} from '../../utils/dates';
import {useAppSelector} from '../../utils/redux';
import {selectUtcOffset} from '../settings/settingsSlice';

export interface DateFormats {
  today: Day;
  /** "Today", "Tomorrow" or the weekday, and the date. */
  dayParts: (day: Day) => [name: string, date: string];
  day: (day: Day) => string;
  /** In the state's time zone. */
  instant: (instant: string | number) => string;
}

export function useDates(): DateFormats {
  const {t} = useTranslation();
  const today = useToday();
  const offset = useAppSelector(selectUtcOffset);
  return useMemo(() => {
    const near = {[today]: t('calendar.today'), [addDays(today, 1)]: t('calendar.tomorrow')};
    const dayParts: DateFormats['dayParts'] = day => {
      const {weekday, date, year} = dayNames(day, t);
      return [near[day] ?? weekday, year === partsOf(today).year ? date : `${date} ${year}`];
    };
    // A long list names the same few days again and again, and each look-up copies a calendar.
    const named: Record<Day, string> = {};
    const day: DateFormats['day'] = value => (named[value] ??= dayParts(value).join(', '));
    const instant: DateFormats['instant'] = value => {
      const instantMs = new Date(value).getTime();
      const time = new Date(instantMs + offset * minuteMs).toISOString().slice(11, 16);
      return `${day(dayAt(instantMs, offset))}, ${time}`;
    };
    return {today, dayParts, day, instant};
  }, [t, today, offset]);
}
