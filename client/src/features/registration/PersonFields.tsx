import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {TextField} from '../../components/form/TextField';
import {GenderField} from '../account/GenderField';

/** Name, age and gender, with nothing from the account that fills them in. */
export function PersonFields(): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <TextField name="personName" label={t('field.personName')} inputType="name" />
      <TextField name="age" label={t('field.age')} inputType="number" />
      <GenderField />
    </>
  );
}
