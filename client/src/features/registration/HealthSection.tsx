import {earliestOnset, symptoms} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RegistrationValues} from './registrationValues';
import {CheckboxGroupField, YesNoField} from '../../components/form/ChoiceFields';
import {Notice} from '../../components/ui/Notice';
import {useAppSelector} from '../../utils/redux';
import {DayField} from '../clock/DayField';
import {useToday} from '../clock/useClock';
import {DistrictNumbers} from '../contacts/DistrictNumbers';
import {selectUser} from '../session/sessionSlice';

function EmergencyNumbers(): ReactElement {
  const {t} = useTranslation();
  return (
    <Notice tone="error" icon="ambulance" live text={t('register.breathless')}>
      <DistrictNumbers districtId={useAppSelector(selectUser)?.homeDistrictId} />
    </Notice>
  );
}

export function HealthSection(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const [chosen, onsetDate] = useWatch<RegistrationValues, ['symptoms', 'onsetDate']>({
    name: ['symptoms', 'onsetDate'],
  });
  return (
    <>
      <CheckboxGroupField
        name="symptoms"
        label={t('field.symptoms')}
        hint={t('register.symptomsHint')}
        options={symptoms.map(value => ({value, label: t(`symptom.${value}`)}))}
      />
      {chosen.includes('breathlessness') && <EmergencyNumbers />}
      {/* Always mounted, since errors are visited in the order in which their fields mounted. */}
      <View style={chosen.length === 0 && !onsetDate && styles.hidden}>
        <DayField
          optional
          name="onsetDate"
          label={t('field.onsetDate')}
          min={earliestOnset(today)}
          max={today}
        />
      </View>
      <YesNoField name="contactWithPositive" label={t('field.contactWithPositive')} />
    </>
  );
}

const styles = StyleSheet.create({
  hidden: {display: 'none'},
});
