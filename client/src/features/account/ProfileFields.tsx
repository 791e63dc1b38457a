import {idField, profileInput, type User} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {GenderField} from './GenderField';
import {TextField} from '../../components/form/TextField';
import {useAppSelector} from '../../utils/redux';
import {DistrictField} from '../offlineLists/DistrictField';
import {selectDistricts} from '../offlineLists/offlineListsSlice';
import {useSync} from '../offlineLists/useSync';

const withDistrict = profileInput.extend({homeDistrictId: idField});

/** A home district may be left empty only while the state has none. */
export function useProfileSchema(): typeof profileInput | typeof withDistrict {
  return useAppSelector(selectDistricts).length > 0 ? withDistrict : profileInput;
}

export function profileOf(user: User | null): Record<string, unknown> {
  const {name = null, age = null, gender = null, homeDistrictId = null} = user ?? {};
  return {name: name ?? '', age: String(age ?? ''), gender, homeDistrictId};
}

export function ProfileFields(): ReactElement {
  const {t} = useTranslation();
  const hasDistricts = useAppSelector(selectDistricts).length > 0;
  useSync('districts');
  return (
    <>
      <TextField name="name" label={t('field.yourName')} inputType="name" />
      <TextField name="age" label={t('field.age')} inputType="number" />
      <GenderField />
      {hasDistricts && <DistrictField name="homeDistrictId" label={t('field.homeDistrict')} />}
    </>
  );
}
