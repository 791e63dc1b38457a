import type {ReactElement} from 'react';

import {urlOf} from '../../api/fetchFromServer';
import {urls} from '../../api/urls';
import {Photo} from '../../components/ui/Photo';
import {Screen} from '../../components/ui/Screen';
import {NotFound} from '../../components/ui/States';
import {Body, Heading, Muted} from '../../components/ui/Text';
import {useAppSelector} from '../../utils/redux';
import {useDates} from '../clock/useDates';
import type {ScreenProps} from '../navigation/routes';
import {OnceSynced} from '../offlineLists/Synced';
import {selectArticles} from '../offlineLists/offlineListsSlice';

export function ArticleScreen({route}: ScreenProps<'Article'>): ReactElement {
  const dates = useDates();
  const article = useAppSelector(selectArticles).find(({id}) => id === route.params.id);
  if (!article) {
    return (
      <OnceSynced name="articles">
        <NotFound />
      </OnceSynced>
    );
  }
  const {id, title, body, imageKey, publishedAt} = article;
  return (
    <Screen>
      {imageKey && <Photo uri={urlOf(urls.articleImage(id), {v: imageKey})} label={title} />}
      <Heading variant="headlineSmall">{title}</Heading>
      {publishedAt && <Muted>{dates.instant(publishedAt)}</Muted>}
      <Body selectable>{body}</Body>
    </Screen>
  );
}
