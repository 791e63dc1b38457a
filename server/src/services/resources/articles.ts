import type {Article, ArticleInput} from '@covid-health/domain';

import {revisedListing, reviseList, showsHidden, type Resource} from './resource';
import {found} from '../../httpError';
import {
  deleteArticle,
  findArticle,
  insertArticle,
  listArticles,
  updateArticle,
} from '../../models/articles';
import {deleteImage} from '../../models/images';
import {requireValid} from '../forms';
import {withNextVersion} from '../versions';

export const articleResource: Resource<Article, ArticleInput & {imageKey?: string | null}> = {
  list: ({db}, view) =>
    revisedListing(db, ['articles'], () => listArticles(db, {withHidden: showsHidden(view)})),

  read: async ({db}, id) => found(await findArticle(db, id)),

  create: (store, form) =>
    reviseList(store, 'articles', tx => {
      const input = requireValid(form);
      const createdAt = store.clock.now().iso;
      const publishedAt = input.published ? createdAt : null;
      return insertArticle(tx, {...input, createdAt, publishedAt});
    }),

  update: (store, id, form) =>
    reviseList(store, 'articles', async tx => {
      const article = found(await findArticle(tx, id));
      const {imageKey, ...change} = withNextVersion(article, requireValid(form));
      // Mending a typo does not make an article the latest again.
      const isPublishing = change.published && !article.published;
      const publishedAt = isPublishing ? store.clock.now().iso : undefined;
      if (imageKey !== null) return updateArticle(tx, id, {...change, publishedAt});
      const changed = await updateArticle(tx, id, {...change, publishedAt, imageKey});
      await deleteImage(tx, article.imageKey);
      return changed;
    }),

  remove: (store, id) =>
    reviseList(store, 'articles', async tx => {
      const {imageKey} = found(await deleteArticle(tx, id));
      await deleteImage(tx, imageKey);
    }),
};
