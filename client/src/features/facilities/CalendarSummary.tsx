import {hasCalendar, type CentreCalendar} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Muted} from '../../components/ui/Text';
import {useDates} from '../clock/useDates';

export function CalendarSummary({centre}: {centre: CentreCalendar}): ReactElement {
  const {dailyCapacity, closedWeekdays, closedDates, closesAt} = centre;
  const {t} = useTranslation();
  const dates = useDates();
  if (!hasCalendar(centre)) return <Muted>{t('centreCalendar.none')}</Muted>;
  const closed = [
    ...closedWeekdays.map(weekday => t(`weekday.${weekday}`)),
    ...closedDates.filter(day => day >= dates.today).map(day => dates.dayParts(day)[1]),
  ];
  const parts = [
    dailyCapacity
      ? t('centreCalendar.places', {count: dailyCapacity})
      : t('centreCalendar.noLimit'),
    closesAt && t('centreCalendar.until', {time: closesAt}),
    closed.length > 0 && t('centreCalendar.closedOn', {days: closed.join(', ')}),
  ];
  return <Muted>{parts.filter(Boolean).join(' · ')}</Muted>;
}
