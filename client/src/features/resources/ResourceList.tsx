import {matchesSearch} from '@covid-health/domain';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useResourceList, type ResourceRecords, type Resource} from './resourcesApi';
import {Button} from '../../components/ui/Button';
import {List} from '../../components/ui/List';
import {ScreenContainer} from '../../components/ui/Screen';
import {SearchBox} from '../../components/ui/SearchBox';
import {EmptyState, QueryFallback} from '../../components/ui/States';

interface Props<Name extends Resource> {
  resource: Name;
  /** The words that search looks through. Memoised. */
  searchTextOf: (record: ResourceRecords[Name]) => string[];
  renderItem: (record: ResourceRecords[Name]) => ReactElement;
  onAdd: () => void;
}

export function ResourceList<Name extends Resource>({
  resource,
  searchTextOf,
  renderItem,
  onAdd,
}: Props<Name>): ReactElement {
  const {t} = useTranslation();
  const list = useResourceList(resource);
  const [search, setSearch] = useState('');
  const settled = useDeferredValue(search);
  const found = useMemo(
    () => list.data?.filter(record => matchesSearch(settled, ...searchTextOf(record))),
    [list.data, settled, searchTextOf],
  );
  const name: Resource = resource;
  const none = search ? (
    <EmptyState icon="magnify" title={t('common.noMatches')} />
  ) : (
    <EmptyState icon="plus" title={t('manage.none')} hint={t('manage.noneHint')} />
  );
  return (
    <ScreenContainer
      footer={
        <Button variant="primary" icon="plus" label={t(`resource.${name}.add`)} onPress={onAdd} />
      }>
      <List
        items={found ?? []}
        renderItem={renderItem}
        header={<SearchBox label={t('common.search')} value={search} onChange={setSearch} />}
        empty={found ? none : <QueryFallback {...list} />}
      />
    </ScreenContainer>
  );
}
