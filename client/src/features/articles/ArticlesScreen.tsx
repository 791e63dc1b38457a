import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';

import {ArticleCard} from '../../components/ArticleCard';
import {SyncedList} from '../../components/SyncedList';
import {selectArticles} from '../../utils/referenceSlice';

export function ArticlesScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <SyncedList
      name="articles"
      empty={{icon: 'bullhorn', title: t('articles.none'), hint: t('common.checkLater')}}
      items={useSelector(selectArticles)}
      renderItem={article => <ArticleCard article={article} />}
    />
  );
}
