import {partsOf, type Day} from '@covid-health/domain';
import type {TFunction} from 'i18next';

export function dayNames(day: Day, t: TFunction): {weekday: string; date: string; year: number} {
  const {year, month, date, weekday} = partsOf(day);
  return {
    weekday: t('calendar.weekdays', {returnObjects: true})[weekday] ?? '',
    date: `${date} ${t('calendar.months', {returnObjects: true})[month]}`,
    year,
  };
}

/** Never "today" or "tomorrow": a notification may be read a day later. */
export function formatDay(day: Day, t: TFunction): string {
  const {weekday, date} = dayNames(day, t);
  return `${weekday}, ${date}`;
}
