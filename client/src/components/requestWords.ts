import type {Registration, RequestRecord} from '@covid-health/domain';
import type {TFunction} from 'i18next';

import type {DateFormats} from '../utils/dates';

export function titleOf(record: RequestRecord, t: TFunction): string {
  if ('personName' in record) return `${record.personName}, ${record.age}`;
  if ('patientName' in record) return `${record.patientName}, ${record.age}`;
  return `${t(`ticketKind.${record.kind}`)}: ${t(`category.${record.category}`)}`;
}

export function symptomsOf({symptoms}: Registration, t: TFunction): string {
  return symptoms.map(name => t(`symptom.${name}`)).join(', ') || t('request.noSymptoms');
}

/** The day that matters most for this request. */
export function whenOf(record: RequestRecord, t: TFunction, dates: DateFormats): string {
  if ('endDate' in record) return t('request.until', {day: dates.day(record.endDate)});
  if ('text' in record) return dates.instant(record.createdAt);
  return record.slotDate
    ? dates.day(record.slotDate)
    : t('request.askedFor', {day: dates.day(record.preferredDate)});
}

export function subjectOf(record: RequestRecord): string {
  if ('facility' in record) return record.facility.name;
  return 'text' in record ? record.text : record.addressText;
}
