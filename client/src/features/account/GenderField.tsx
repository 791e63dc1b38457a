import {genders} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RadioGroupField} from '../../components/form/ChoiceFields';

export function GenderField(): ReactElement {
  const {t} = useTranslation();
  const options = genders.map(value => ({value, label: t(`gender.${value}`)}));
  return <RadioGroupField name="gender" label={t('field.gender')} options={options} />;
}
