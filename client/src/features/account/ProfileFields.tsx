import {idField, profileInput, type User} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {DistrictField, GenderField} from '../../components/ChoiceFields';
import {TextField} from '../../components/TextField';
import {selectDistricts} from '../../utils/referenceSlice';
import {useSync} from '../../utils/useSync';

const withDistrict = profileInput.extend({homeDistrictId: idField});

/** A home district may be left empty only while the state has none. */
export function useProfileSchema(): typeof profileInput | typeof withDistrict {
  return useSelector(selectDistricts).length > 0 ? withDistrict : profileInput;
}

export function profileOf(user: User | null): Record<string, unknown> {
  const {name = null, age = null, gender = null, homeDistrictId = null} = user ?? {};
  return {name: name ?? '', age: String(age ?? ''), gender, homeDistrictId};
}

export function ProfileFields(): ReactElement {
  const {t} = useTranslation();
  const hasDistricts = useSelector(selectDistricts).length > 0;
  useSync('districts');
  return (
    <>
      <TextField name="name" label={t('field.yourName')} typing="name" />
      <TextField name="age" label={t('field.age')} typing="number" />
      <GenderField />
      {hasDistricts && <DistrictField name="homeDistrictId" label={t('field.homeDistrict')} />}
    </>
  );
}
