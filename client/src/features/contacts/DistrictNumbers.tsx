import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ContactLine} from './ContactLine';
import {nationalNumbers} from './nationalNumbers';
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
  const national = nationalNumbers.map(({label, phone}) => ({
    id: phone,
    label: t(`register.${label}`),
    phone,
  }));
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
