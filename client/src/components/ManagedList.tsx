import {matchesSearch} from '@covid-health/domain';
import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Action} from './Action';
import {List} from './List';
import {Frame} from './Screen';
import {SearchBox} from './SearchBox';
import {Empty, Missing, Pending} from './States';
import {useManagedList, type Managed, type Resource} from '../utils/managedApi';

interface Props<Name extends Resource> {
  resource: Name;
  /** The words that search looks through. Memoised. */
  wordsOf: (record: Managed[Name]) => string[];
  renderItem: (record: Managed[Name]) => ReactElement;
  onAdd: () => void;
}

export function ManagedList<Name extends Resource>({
  resource,
  wordsOf,
  renderItem,
  onAdd,
}: Props<Name>): ReactElement {
  const {t} = useTranslation();
  const list = useManagedList(resource);
  const [search, setSearch] = useState('');
  const settled = useDeferredValue(search);
  const found = useMemo(
    () => list.data?.filter(record => matchesSearch(settled, ...wordsOf(record))),
    [list.data, settled, wordsOf],
  );
  const name: Resource = resource;
  const none = search ? (
    <Empty icon="magnify" title={t('common.noMatches')} />
  ) : (
    <Empty icon="plus" title={t('manage.none')} hint={t('manage.noneHint')} />
  );
  return (
    <Frame
      footer={<Action look="main" icon="plus" label={t(`resource.${name}.add`)} onPress={onAdd} />}>
      <List
        items={found ?? []}
        renderItem={renderItem}
        header={<SearchBox label={t('common.search')} value={search} onChange={setSearch} />}
        empty={found ? none : <Pending {...list} />}
      />
    </Frame>
  );
}

interface RecordProps<Name extends Resource> {
  resource: Name;
  id: string;
  children: (record: Managed[Name]) => ReactElement;
}

/** Holds on to the record as first loaded, so that a refresh of the list disturbs no form. */
export function ManagedRecord<Name extends Resource>({
  resource,
  id,
  children,
}: RecordProps<Name>): ReactElement {
  const list = useManagedList(resource);
  const [record, setRecord] = useState<Managed[Name]>();
  const listed = list.fetching ? undefined : list.data?.find(each => each.id === id);
  if (listed && !record) setRecord(listed);
  if (record) return children(record);
  return list.data && !list.fetching ? <Missing /> : <Pending {...list} />;
}
