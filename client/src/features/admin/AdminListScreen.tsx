import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {resources} from './resources';
import {LinkCard} from '../../components/LinkCard';
import {ManagedList} from '../../components/ManagedList';
import {useManagedList, type Managed} from '../../utils/managedApi';
import {useAppNavigation, type AdminResource, type ScreenProps} from '../../utils/routes';

function AdminList<Name extends AdminResource>({resource}: {resource: Name}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {data: districts} = useManagedList('districts');
  const wordsOf = useCallback(
    (record: Managed[Name]): [string, string] => {
      const {title, details, districtId} = resources[resource].summarise(record, t);
      const district = districts?.find(({id}) => id === districtId)?.name;
      return [title, [...details, district].filter(Boolean).join(' · ')];
    },
    [resource, districts, t],
  );
  return (
    <ManagedList
      resource={resource}
      wordsOf={wordsOf}
      onAdd={() => navigate('AdminForm', {resource})}
      renderItem={record => {
        const [title, detail] = wordsOf(record);
        return (
          <LinkCard
            title={title}
            detail={detail}
            onPress={() => navigate('AdminForm', {resource, id: record.id})}
          />
        );
      }}
    />
  );
}

export function AdminListScreen({route}: ScreenProps<'AdminList'>): ReactElement {
  return <AdminList resource={route.params.resource} />;
}
