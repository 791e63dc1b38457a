import {comorbidities, declarationInputOn, earliestPositiveDate} from '@covid-health/domain';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {
  DayField,
  DistrictField,
  SomeOfField,
  TickField,
  YesNoField,
} from '../../components/ChoiceFields';
import {FormSection} from '../../components/FormSection';
import {RequestForm} from '../../components/RequestForm';
import {TextField} from '../../components/TextField';
import {useRequestForm} from '../../components/useRequestForm';
import {selectUser} from '../../utils/sessionSlice';
import {useToday} from '../../utils/useClock';

const perishable = ['positiveDate'] as const;

export function DeclareScreen(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const draft = useRequestForm({
    kind: 'declaration',
    name: 'declaration',
    schema: useMemo(() => declarationInputOn(today), [today]),
    perishable,
    blank: {
      patientName: '',
      age: '',
      labRef: '',
      positiveDate: null,
      comorbidities: [],
      addressText: '',
      districtId: useSelector(selectUser)?.homeDistrictId ?? null,
      separateRoom: null,
      caregiverName: '',
      caregiverMobile: '',
      consent: false,
    },
  });
  return (
    <RequestForm draft={draft}>
      <FormSection title={t('declare.patient')}>
        <TextField name="patientName" label={t('field.patientName')} typing="name" />
        <TextField name="age" label={t('field.age')} typing="number" />
        <TextField name="labRef" label={t('field.labRef')} typing="code" />
        <DayField
          name="positiveDate"
          label={t('field.positiveDate')}
          min={earliestPositiveDate(today)}
          max={today}
        />
        <SomeOfField
          name="comorbidities"
          label={t('field.comorbidities')}
          hint={t('declare.comorbiditiesHint')}
          options={comorbidities.map(value => ({value, label: t(`comorbidity.${value}`)}))}
        />
      </FormSection>
      <FormSection title={t('declare.home')}>
        <TextField name="addressText" label={t('field.address')} typing="paragraph" />
        <DistrictField name="districtId" label={t('field.district')} />
        <YesNoField name="separateRoom" label={t('field.separateRoom')} />
        <TextField name="caregiverName" label={t('field.caregiverName')} typing="name" />
        <TextField name="caregiverMobile" label={t('field.caregiverMobile')} typing="phone" />
      </FormSection>
      <TickField name="consent" label={t('field.consent')} />
    </RequestForm>
  );
}
