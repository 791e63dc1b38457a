import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ArticleCard} from './ArticleCard';
import {useAppSelector} from '../../utils/redux';
import {SyncedList} from '../offlineLists/SyncedList';
import {selectArticles} from '../offlineLists/offlineListsSlice';

export function ArticlesScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <SyncedList
      name="articles"
      empty={{icon: 'bullhorn', title: t('articles.none'), hint: t('common.checkLater')}}
      items={useAppSelector(selectArticles)}
      renderItem={article => <ArticleCard article={article} />}
    />
  );
}
