import type {Actor, Article} from '@covid-health/domain';

import {HttpError, found} from '../httpError';
import {reviseList} from './resources/resource';
import {findArticle, updateArticle} from '../models/articles';
import {deleteImage, findImage, insertImage} from '../models/images';
import type {Store} from '../store';

export function setArticleImage(store: Store, id: string, jpeg: Buffer): Promise<Article> {
  return reviseList(store, 'articles', async tx => {
    const {imageKey: earlierKey, version} = found(await findArticle(tx, id));
    const article = await updateArticle(tx, id, {
      imageKey: await insertImage(tx, jpeg),
      version: version + 1,
    });
    await deleteImage(tx, earlierKey);
    return article;
  });
}

export async function readArticleImage(
  {db}: Store,
  viewer: Actor | null,
  id: string,
): Promise<{article: Article; jpeg: Buffer}> {
  const article = found(await findArticle(db, id));
  if (!article.published && viewer?.role !== 'admin') throw new HttpError('not_found');
  return {article, jpeg: found(await findImage(db, article.imageKey))};
}
