import {earliestOnset, symptoms} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RegistrationValues} from './registrationValues';
import {CheckboxGroupField, YesNoField} from '../../components/form/ChoiceFields';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {useAppSelector} from '../../utils/redux';
import {DayField} from '../clock/DayField';
import {useToday} from '../clock/useClock';
import {ContactLine} from '../contacts/ContactLine';
import {useAppNavigation} from '../navigation/routes';
import {selectContacts} from '../offlineLists/offlineListsSlice';
import {selectUser} from '../session/sessionSlice';

function EmergencyNumbers(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const home = useAppSelector(selectUser)?.homeDistrictId;
  const listed = useAppSelector(selectContacts).filter(({districtId}) => districtId === home);
  const national = [
    {id: '108', label: t('register.ambulance'), phone: '108'},
    {id: '112', label: t('register.emergency'), phone: '112'},
  ];
  const contacts = listed.length > 0 ? listed : national;
  return (
    <Notice tone="error" icon="ambulance" live text={t('register.breathless')}>
      {contacts.map(contact => (
        <ContactLine key={contact.id} contact={contact} />
      ))}
      <Button label={t('register.allContacts')} onPress={() => navigation.navigate('Contacts')} />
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
