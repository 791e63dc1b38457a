import {ticketCategories, type BedType} from '@covid-health/domain';
import type {ParseKeys} from 'i18next';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';

import type {RootState} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import {selectFacility} from '../facilities/facilitiesSlice';
import {selectDistrictName} from '../offlineLists/offlineListsSlice';

/** Any other field is labelled `field.<its name>`, and one with no such label is not an answer. */
const labels: Record<string, ParseKeys> = {
  relation: 'request.relation',
  onsetDate: 'request.onset',
  contactWithPositive: 'request.contact',
  slotDate: 'queue.slot',
  sampled: 'walkIn.sampledNow',
  separateRoom: 'request.separateRoom',
  facilityId: 'request.facility',
  districtId: 'field.district',
  addressText: 'field.address',
  type: 'field.facilityType',
  code: 'field.districtCode',
  text: 'field.body',
};

/** Where the text of each choice is. */
const choices: Record<string, string> = {
  gender: 'gender',
  relation: 'relation',
  symptoms: 'symptom',
  comorbidities: 'comorbidity',
  type: 'facilityType',
  closedWeekdays: 'weekday',
};

type Bed = {bedType: BedType; total: unknown; occupied: unknown};

/** Puts a form's values, or a record with the same fields, into words: a text for each label. */
export function useAnswers(): (values: FieldValues) => Map<string, string> {
  const {t, i18n} = useTranslation();
  const dates = useDates();
  const store = useStore<RootState>();

  const textOf = (field: string, value: unknown): string => {
    if (Array.isArray(value))
      return value
        .map(each => textOf(field, each))
        .sort()
        .join(', ');
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    const text = String(value ?? '').trim();
    if (!text) return '';
    if (field === 'facilityId') return selectFacility(store.getState(), text)?.name ?? text;
    if (field === 'districtId') return selectDistrictName(store.getState(), text) ?? text;
    if (/Dates?$/.test(field)) return dates.day(text);
    const isCategory = field === 'category' && ticketCategories.some(known => known === text);
    const section = isCategory ? field : choices[field];
    return section ? String(t(`${section}.${text}` as ParseKeys)) : text;
  };

  const answersOf = ([field, value]: [string, unknown]): [string, string][] => {
    if (field === 'beds') {
      return (value as Bed[]).flatMap(bed =>
        (['total', 'occupied'] as const).map((count): [string, string] => [
          t(`beds.${count}`, {type: t(`bedType.${bed.bedType}`)}),
          textOf(count, bed[count]),
        ]),
      );
    }
    const label = labels[field] ?? (`field.${field}` as ParseKeys);
    const isPicture = field === 'photo' || field === 'image';
    return i18n.exists(label) && !isPicture ? [[String(t(label)), textOf(field, value)]] : [];
  };

  return values => new Map(Object.entries(values).flatMap(answersOf));
}
