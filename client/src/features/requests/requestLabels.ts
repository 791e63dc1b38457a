import {isIsolationOver, type Registration, type TaggedRequest} from '@covid-health/domain';
import type {TFunction} from 'i18next';

import type {DateFormats} from '../clock/useDates';

export function titleOf({kind, record}: TaggedRequest, t: TFunction): string {
  if (kind === 'test') return `${record.personName}, ${record.age}`;
  if (kind === 'declaration') return `${record.patientName}, ${record.age}`;
  return `${t(`ticketKind.${record.kind}`)}: ${t(`category.${record.category}`)}`;
}

export function symptomsOf({symptoms}: Registration, t: TFunction): string {
  return symptoms.map(name => t(`symptom.${name}`)).join(', ') || t('request.noSymptoms');
}

/** The day that matters most for this request. */
export function whenOf({kind, record}: TaggedRequest, t: TFunction, dates: DateFormats): string {
  if (kind === 'declaration') {
    if (record.status === 'referred')
      return t('request.positiveOn', {day: dates.day(record.positiveDate)});
    const day = dates.day(record.endDate);
    return t(isIsolationOver(record, dates.today) ? 'request.ended' : 'request.until', {day});
  }
  if (kind === 'ticket') return dates.instant(record.createdAt);
  return record.slotDate
    ? dates.day(record.slotDate)
    : t('request.askedFor', {day: dates.day(record.preferredDate)});
}

export function subjectOf({kind, record}: TaggedRequest): string {
  if (kind === 'test') return record.facility.name;
  return kind === 'ticket' ? record.text : record.addressText;
}

/** Its status, with the day if it is a scheduled test. */
export function standingOf(request: TaggedRequest, t: TFunction, dates: DateFormats): string {
  const {status} = request.record;
  const label = t(`status.${status}`);
  return status === 'scheduled' ? `${label}, ${whenOf(request, t, dates)}` : label;
}
