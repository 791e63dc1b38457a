import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {LastSynced, OnceSynced} from './Synced';
import type {ListName} from './offlineListsSlice';
import {useSync} from './useSync';
import {List} from '../../components/ui/List';
import {ScreenContainer} from '../../components/ui/Screen';
import {SearchBox} from '../../components/ui/SearchBox';
import {EmptyState} from '../../components/ui/States';

interface Props<Item> {
  name: ListName;
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
  search?: ComponentProps<typeof SearchBox>;
  empty: ComponentProps<typeof EmptyState>;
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
    <ScreenContainer>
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
              <EmptyState icon="magnify" title={t('common.noMatches')} />
            ) : (
              <EmptyState {...empty} />
            )}
          </OnceSynced>
        }
      />
    </ScreenContainer>
  );
}
