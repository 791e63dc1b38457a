import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {List} from './List';
import {Frame} from './Screen';
import {SearchBox} from './SearchBox';
import {Empty} from './States';
import {LastSynced, OnceSynced} from './Synced';
import type {ListName} from '../utils/referenceSlice';
import {useSync} from '../utils/useSync';

interface Props<Item> {
  name: ListName;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  search?: ComponentProps<typeof SearchBox>;
  empty: ComponentProps<typeof Empty>;
}

/** A screen over one of the lists that the phone caches. */
export function SyncedList<Item extends {id: string}>({
  name,
  search,
  empty,
  ...list
}: Props<Item>): ReactElement {
  const {t} = useTranslation();
  useSync(name);
  return (
    <Frame>
      <List
        {...list}
        header={
          <>
            {search && <SearchBox {...search} />}
            <LastSynced name={name} />
          </>
        }
        empty={
          <OnceSynced name={name}>
            {search?.value ? (
              <Empty icon="magnify" title={t('common.noMatches')} />
            ) : (
              <Empty {...empty} />
            )}
          </OnceSynced>
        }
      />
    </Frame>
  );
}
