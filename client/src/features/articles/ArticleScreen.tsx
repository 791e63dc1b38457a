import type {ReactElement} from 'react';
import {useSelector} from 'react-redux';

import {Photo} from '../../components/Photo';
import {Screen} from '../../components/Screen';
import {Missing} from '../../components/States';
import {OnceSynced} from '../../components/Synced';
import {Body, Heading, Muted} from '../../components/Words';
import {urlOf} from '../../utils/callServer';
import {useDates} from '../../utils/dates';
import {selectArticles} from '../../utils/referenceSlice';
import type {ScreenProps} from '../../utils/routes';

export function ArticleScreen({route}: ScreenProps<'Article'>): ReactElement {
  const dates = useDates();
  const article = useSelector(selectArticles).find(({id}) => id === route.params.id);
  if (!article) {
    return (
      <OnceSynced name="articles">
        <Missing />
      </OnceSynced>
    );
  }
  const {id, title, body, imageKey, publishedAt} = article;
  return (
    <Screen>
      {imageKey && <Photo uri={urlOf(`/articles/${id}/image`, {v: imageKey})} label={title} />}
      <Heading variant="headlineSmall">{title}</Heading>
      {publishedAt && <Muted>{dates.instant(publishedAt)}</Muted>}
      <Body selectable>{body}</Body>
    </Screen>
  );
}
