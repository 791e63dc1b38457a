import {earliestOnset, symptoms} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import type {RegistrationValues} from './registrationValues';
import {Action} from '../../components/Action';
import {ContactLine} from '../../components/Calling';
import {DayField, SomeOfField, YesNoField} from '../../components/ChoiceFields';
import {Notice} from '../../components/Notice';
import {selectContacts} from '../../utils/referenceSlice';
import {useAppNavigation} from '../../utils/routes';
import {selectUser} from '../../utils/sessionSlice';
import {useToday} from '../../utils/useClock';

function EmergencyNumbers(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const home = useSelector(selectUser)?.homeDistrictId;
  const contacts = useSelector(selectContacts).filter(({districtId}) => districtId === home);
  return (
    <Notice tone="bad" icon="ambulance" spoken text={t('register.breathless')}>
      {contacts.map(contact => (
        <ContactLine key={contact.id} contact={contact} />
      ))}
      <Action label={t('register.allContacts')} onPress={() => navigation.navigate('Contacts')} />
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
      <SomeOfField
        name="symptoms"
        label={t('field.symptoms')}
        hint={t('register.symptomsHint')}
        options={symptoms.map(value => ({value, label: t(`symptom.${value}`)}))}
      />
      {chosen.includes('breathlessness') && <EmergencyNumbers />}
      {/* Always mounted, since faults are visited in the order in which their fields mounted. */}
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
