import type {Article} from '@covid-health/domain';
import type {ReactElement} from 'react';

import {LinkCard} from '../../components/ui/LinkCard';
import {Muted} from '../../components/ui/Text';
import {useAppNavigation} from '../navigation/routes';

export function ArticleCard({article}: {article: Article}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <LinkCard
      icon="bullhorn"
      title={article.title}
      onPress={() => navigation.navigate('Article', {id: article.id})}>
      <Muted numberOfLines={2}>{article.body.slice(0, 200).replace(/\s+/g, ' ')}</Muted>
    </LinkCard>
  );
}
