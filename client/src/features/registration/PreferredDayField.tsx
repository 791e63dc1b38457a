import {
  bookableDays,
  isFull,
  isOpenOn,
  likelyDay,
  type Centre,
  type Day,
} from '@covid-health/domain';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useBookableDaysQuery} from './centreDaysApi';
import {RadioGroupField} from '../../components/form/ChoiceFields';
import {Notice} from '../../components/ui/Notice';
import {useLocalTime} from '../clock/useClock';
import {useDates} from '../clock/useDates';

interface Props {
  centre: Centre | undefined;
  hint: string;
  /** A new registration joins the end of the queue, so the day that it will get can be foretold. */
  isNew?: boolean;
  /** The day that the test already has. */
  slotDate?: Day | null;
}

/** Closed days come from the stored centre, so they are known offline. Full ones need the server. */
export function PreferredDayField({centre, hint, isNew, slotDate}: Props): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const now = useLocalTime();
  const chosen: Day | null = useWatch({name: 'preferredDate'});
  const {currentData} = useBookableDaysQuery(centre?.id ?? skipToken);
  const isOpen = (date: Day): boolean => !centre || isOpenOn(centre, date, now);
  const days = (currentData?.items ?? []).map(day => ({...day, open: isOpen(day.date)}));

  const stateOf = (date: Day): 'booked' | 'closed' | 'full' | 'busy' | undefined => {
    if (date === slotDate) return 'booked';
    if (!isOpen(date)) return 'closed';
    const day = days.find(each => each.date === date);
    if (day && isFull(day)) return 'full';
    return day && isNew && likelyDay(days, date) !== date ? 'busy' : undefined;
  };
  const options = bookableDays(now.today).map(value => {
    const [label, detail] = dates.dayParts(value);
    const state = stateOf(value);
    const disabled = state === 'booked' || state === 'closed';
    return {value, label, detail, disabled, note: state && t(`day.state.${state}`)};
  });

  const outlookOf = (date: Day): string | null => {
    const state = stateOf(date);
    if (state !== 'full' && state !== 'busy') return null;
    const likely = likelyDay(days, date);
    const forecast = likely ? t('day.likely', {day: dates.day(likely)}) : t('day.likelyLater');
    return `${t(`day.${state}`, {day: dates.day(date)})} ${isNew ? forecast : t('day.mayNotGet')}`;
  };
  const outlook = chosen && outlookOf(chosen);
  return (
    <>
      <RadioGroupField
        grid
        name="preferredDate"
        label={t('field.preferredDate')}
        hint={hint}
        options={options}
      />
      {outlook && <Notice tone="warning" live text={outlook} />}
    </>
  );
}
