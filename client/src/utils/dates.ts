import {addDays, dayAt, minuteMs, partsOf, type Day} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {selectUtcOffset} from './settingsSlice';
import {useToday} from './useClock';

function namesOf(day: Day, t: TFunction): {weekday: string; date: string; year: number} {
  const {year, month, date, weekday} = partsOf(day);
  return {
    weekday: t('calendar.weekdays', {returnObjects: true})[weekday] ?? '',
    date: `${date} ${t('calendar.months', {returnObjects: true})[month]}`,
    year,
  };
}

/** Never "today" or "tomorrow": a notification may be read a day later. */
export function formatDay(day: Day, t: TFunction): string {
  const {weekday, date} = namesOf(day, t);
  return `${weekday}, ${date}`;
}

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
  const offset = useSelector(selectUtcOffset);
  return useMemo(() => {
    const near = {[today]: t('calendar.today'), [addDays(today, 1)]: t('calendar.tomorrow')};
    const dayParts: DateFormats['dayParts'] = day => {
      const {weekday, date, year} = namesOf(day, t);
      return [near[day] ?? weekday, year === partsOf(today).year ? date : `${date} ${year}`];
    };
    const day: DateFormats['day'] = value => dayParts(value).join(', ');
    const instant: DateFormats['instant'] = value => {
      const instantMs = new Date(value).getTime();
      const time = new Date(instantMs + offset * minuteMs).toISOString().slice(11, 16);
      return `${day(dayAt(instantMs, offset))}, ${time}`;
    };
    return {today, dayParts, day, instant};
  }, [t, today, offset]);
}
