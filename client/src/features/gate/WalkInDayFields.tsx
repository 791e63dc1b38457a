import {bookableDays, isFull, type Day} from '@covid-health/domain';
import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, type ReactElement} from 'react';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {WalkInValues} from './walkInValues';
import {CheckboxField, RadioGroupField} from '../../components/form/ChoiceFields';
import {Notice} from '../../components/ui/Notice';
import {useDates} from '../clock/useDates';
import {queueRefreshMs} from '../queues/queueCountsApi';
import {useBookableDaysQuery} from '../registration/centreDaysApi';

/** Today can always be chosen, since somebody at the gate is never turned away. */
export function WalkInDayFields({refusedAsFull}: {refusedAsFull: boolean}): ReactElement {
  const {t} = useTranslation();
  const dates = useDates();
  const {setValue} = useFormContext<WalkInValues>();
  const [facilityId, chosen] = useWatch<WalkInValues, ['facilityId', 'slotDate']>({
    name: ['facilityId', 'slotDate'],
  });
  const {currentData: week, refetch} = useBookableDaysQuery(facilityId ?? skipToken, {
    pollingInterval: queueRefreshMs,
  });
  useEffect(() => {
    if (refusedAsFull) void refetch();
  }, [refusedAsFull, refetch]);
  // Leave to overbook is given for one day at one centre.
  useEffect(() => setValue('overbook', false), [setValue, facilityId, chosen]);
  useEffect(() => () => setValue('slotDate', null), [setValue]);

  const stateOf = (date: Day | null): 'closed' | 'full' | undefined => {
    const day = week?.items.find(each => each.date === date);
    if (day && !day.open) return 'closed';
    return day && isFull(day) ? 'full' : undefined;
  };
  const options = bookableDays(dates.today).map(value => {
    const [label, detail] = dates.dayParts(value);
    const state = stateOf(value);
    const disabled = state === 'closed' && value !== dates.today;
    return {value, label, detail, disabled, note: state && t(`day.state.${state}`)};
  });
  const state = stateOf(chosen);
  const isToday = chosen === dates.today;
  return (
    <>
      <RadioGroupField grid name="slotDate" label={t('queue.slot')} options={options} />
      {isToday && state && (
        <Notice
          live
          tone="warning"
          text={t(state === 'full' ? 'walkIn.todayFull' : 'walkIn.todayClosed')}
        />
      )}
      {!isToday && state === 'full' && (
        <CheckboxField name="overbook" label={t('walkIn.overbook')} />
      )}
    </>
  );
}
