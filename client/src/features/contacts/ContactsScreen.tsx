import {matchesSearch} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ContactLine} from './ContactLine';
import {Card} from '../../components/ui/Card';
import {Heading, Muted} from '../../components/ui/Text';
import {useAppSelector} from '../../utils/redux';
import {SyncedList} from '../offlineLists/SyncedList';
import {selectContacts, selectDistricts} from '../offlineLists/offlineListsSlice';
import {useSync} from '../offlineLists/useSync';
import {selectUser} from '../session/sessionSlice';

export function ContactsScreen(): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const home = useAppSelector(selectUser)?.homeDistrictId;
  const contacts = useAppSelector(selectContacts);
  const districts = useAppSelector(selectDistricts)
    .map(({id, name, code}) => {
      const numbers = contacts.filter(
        ({districtId, label, phone}) =>
          districtId === id && matchesSearch(search, name, code, label, phone),
      );
      return {id, name, code, numbers};
    })
    .filter(({name, code, numbers}) => numbers.length > 0 || matchesSearch(search, name, code))
    .sort((one, other) => Number(other.id === home) - Number(one.id === home));
  useSync('districts');
  return (
    <SyncedList
      name="contacts"
      search={{label: t('contacts.search'), value: search, onChange: setSearch}}
      empty={{icon: 'phone', title: t('contacts.none'), hint: t('common.checkLater')}}
      items={districts}
      renderItem={({name, numbers}) => (
        <Card>
          <Heading>{name}</Heading>
          {numbers.map(contact => (
            <ContactLine key={contact.id} contact={contact} />
          ))}
          {numbers.length === 0 && <Muted>{t('contacts.none')}</Muted>}
        </Card>
      )}
    />
  );
}
