import {fieldError, type Actor, type Article} from '@covid-health/domain';

import {HttpError, found, invalid} from '../httpError';
import {reviseList} from './resources/resource';
import {withNextVersion} from './versions';
import {findArticle, updateArticle} from '../models/articles';
import {deleteImage, findImage, insertImage} from '../models/images';
import type {Store} from '../store';

/** Under `ifVersion` or its own key, sending the image that the article already has is a repeat, and no clash. */
export function setArticleImage(
  store: Store,
  id: string,
  jpeg: Buffer,
  {ifVersion, imageKey: key}: {ifVersion?: number | null; imageKey?: string | null} = {},
): Promise<Article> {
  return reviseList(store, 'articles', async tx => {
    const earlier = found(await findArticle(tx, id));
    const mayBeRepeat = ifVersion != null || key === earlier.imageKey;
    const present = mayBeRepeat && (await findImage(tx, earlier.imageKey));
    if (present && jpeg.equals(present)) return earlier;
    const {version} = withNextVersion(earlier, {ifVersion});
    if (key && (await findImage(tx, key))) throw invalid([fieldError('imageKey', 'taken')]);
    const imageKey = await insertImage(tx, jpeg, key ?? undefined);
    const article = await updateArticle(tx, id, {imageKey, version});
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
