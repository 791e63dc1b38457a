import {comorbidities, declarationInputOn, earliestPositiveDate} from '@covid-health/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CheckboxGroupField, CheckboxField, YesNoField} from '../../components/form/ChoiceFields';
import {FormSection} from '../../components/form/FormSection';
import {TextField} from '../../components/form/TextField';
import {useAppSelector} from '../../utils/redux';
import {DayField} from '../clock/DayField';
import {useToday} from '../clock/useClock';
import {DistrictField} from '../offlineLists/DistrictField';
import {RequestForm} from '../requests/RequestForm';
import {useRequestForm} from '../requests/useRequestForm';
import {selectUser} from '../session/sessionSlice';

const timeSensitiveFields = ['positiveDate'] as const;

export function DeclareScreen(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const draft = useRequestForm({
    kind: 'declaration',
    name: 'declaration',
    schema: useMemo(() => declarationInputOn(today), [today]),
    timeSensitiveFields,
    emptyValues: {
      patientName: '',
      age: '',
      labRef: '',
      positiveDate: null,
      comorbidities: [],
      addressText: '',
      districtId: useAppSelector(selectUser)?.homeDistrictId ?? null,
      separateRoom: null,
      caregiverName: '',
      caregiverMobile: '',
      consent: false,
    },
  });
  return (
    <RequestForm draft={draft}>
      <FormSection title={t('declare.patient')}>
        <TextField name="patientName" label={t('field.patientName')} inputType="name" />
        <TextField name="age" label={t('field.age')} inputType="number" />
        <TextField name="labRef" label={t('field.labRef')} inputType="code" />
        <DayField
          name="positiveDate"
          label={t('field.positiveDate')}
          min={earliestPositiveDate(today)}
          max={today}
        />
        <CheckboxGroupField
          name="comorbidities"
          label={t('field.comorbidities')}
          hint={t('declare.comorbiditiesHint')}
          options={comorbidities.map(value => ({value, label: t(`comorbidity.${value}`)}))}
        />
      </FormSection>
      <FormSection title={t('declare.home')}>
        <TextField name="addressText" label={t('field.address')} inputType="paragraph" />
        <DistrictField name="districtId" label={t('field.district')} />
        <YesNoField name="separateRoom" label={t('field.separateRoom')} />
        <TextField name="caregiverName" label={t('field.caregiverName')} inputType="name" />
        <TextField name="caregiverMobile" label={t('field.caregiverMobile')} inputType="phone" />
      </FormSection>
      <CheckboxField name="consent" label={t('field.consent')} />
    </RequestForm>
  );
}
