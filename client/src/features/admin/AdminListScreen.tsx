import {useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {resources} from './resources';
import {LinkCard} from '../../components/ui/LinkCard';
import {useAppNavigation, type AdminResource, type ScreenProps} from '../navigation/routes';
import {ResourceList} from '../resources/ResourceList';
import {useResourceList, type ResourceRecords} from '../resources/resourcesApi';

function AdminList<Name extends AdminResource>({resource}: {resource: Name}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {data: districts} = useResourceList('districts');
  const searchTextOf = useCallback(
    (record: ResourceRecords[Name]): [string, string] => {
      const {title, details, districtId} = resources[resource].summarise(record, t);
      const district = districts?.find(({id}) => id === districtId)?.name;
      return [title, [...details, district].filter(Boolean).join(' · ')];
    },
    [resource, districts, t],
  );
  return (
    <ResourceList
      resource={resource}
      searchTextOf={searchTextOf}
      onAdd={() => navigate('AdminForm', {resource})}
      renderItem={record => {
        const [title, detail] = searchTextOf(record);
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
