import type {Actor, Article} from '@covid-health/domain';

import {HttpError, found} from '../httpError';
import {reviseList} from './resources/resource';
import {withNextVersion} from './versions';
import {findArticle, updateArticle} from '../models/articles';
import {deleteImage, findImage, insertImage} from '../models/images';
import type {Store} from '../store';

/** Under `ifVersion`, sending the image that the article already has is a repeat, and no clash. */
export function setArticleImage(
  store: Store,
  id: string,
  jpeg: Buffer,
  {ifVersion}: {ifVersion?: number | null} = {},
): Promise<Article> {
  return reviseList(store, 'articles', async tx => {
    const earlier = found(await findArticle(tx, id));
    const present = ifVersion != null && (await findImage(tx, earlier.imageKey));
    if (present && jpeg.equals(present)) return earlier;
    const {version} = withNextVersion(earlier, {ifVersion});
    const article = await updateArticle(tx, id, {imageKey: await insertImage(tx, jpeg), version});
    await deleteImage(tx, earlier.imageKey);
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
