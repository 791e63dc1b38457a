import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ContactLine} from './ContactLine';
import {Button} from '../../components/ui/Button';
import {useAppSelector} from '../../utils/redux';
import {useAppNavigation} from '../navigation/routes';
import {selectContacts} from '../offlineLists/offlineListsSlice';
import {useSync} from '../offlineLists/useSync';

/** The national numbers stand in for a district that lists none. */
export function DistrictNumbers({districtId}: {districtId?: string | null}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const listed = useAppSelector(selectContacts).filter(
    contact => contact.districtId === districtId,
  );
  const national = [
    {id: '108', label: t('register.ambulance'), phone: '108'},
    {id: '112', label: t('register.emergency'), phone: '112'},
  ];
  useSync('contacts');
  return (
    <>
      {(listed.length > 0 ? listed : national).map(contact => (
        <ContactLine key={contact.id} contact={contact} />
      ))}
      <Button label={t('register.allContacts')} onPress={() => navigation.navigate('Contacts')} />
    </>
  );
}
