import {matchesSearch} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ContactLine} from '../../components/Calling';
import {Card} from '../../components/Card';
import {SyncedList} from '../../components/SyncedList';
import {Heading, Muted} from '../../components/Words';
import {selectContacts, selectDistricts} from '../../utils/referenceSlice';
import {selectUser} from '../../utils/sessionSlice';
import {useSync} from '../../utils/useSync';

export function ContactsScreen(): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const home = useSelector(selectUser)?.homeDistrictId;
  const contacts = useSelector(selectContacts);
  const districts = useSelector(selectDistricts)
    .filter(({name, code}) => matchesSearch(search, name, code))
    .sort((one, other) => Number(other.id === home) - Number(one.id === home));
  useSync('districts');
  return (
    <SyncedList
      name="contacts"
      search={{label: t('contacts.search'), value: search, onChange: setSearch}}
      empty={{icon: 'phone', title: t('contacts.none'), hint: t('common.checkLater')}}
      items={districts}
      renderItem={({id, name}) => {
        const numbers = contacts.filter(({districtId}) => districtId === id);
        return (
          <Card>
            <Heading>{name}</Heading>
            {numbers.map(contact => (
              <ContactLine key={contact.id} contact={contact} />
            ))}
            {numbers.length === 0 && <Muted>{t('contacts.none')}</Muted>}
          </Card>
        );
      }}
    />
  );
}
