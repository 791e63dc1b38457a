import {articleInput, type Article} from '@covid-health/domain';
import {desc, eq, sql} from 'drizzle-orm';

import {accept} from './forms';
import {deleteImage, replaceImage} from './images';
import {
  deleteRow,
  listingOf,
  reviseList,
  unlessAdministrator,
  updateRow,
  type KeptList,
} from './lists';
import type {Store} from './store';
import type {Db} from '../db/database';
import {articles} from '../db/schema/reference';
import {onlyRow} from '../db/statements';
import {found} from '../httpError';

const articleChange = articleInput.partial();
const newestFirst = desc(sql`coalesce(${articles.publishedAt}, ${articles.createdAt})`);

export async function readArticle(db: Db, id: string): Promise<Article> {
  const [article] = await db.select().from(articles).where(eq(articles.id, id));
  return found(article);
}

export function setArticleImage(store: Store, id: string, jpeg: Buffer): Promise<Article> {
  return reviseList(store, 'articles', async tx => {
    const {imageKey} = await readArticle(tx, id);
    return updateRow(tx, articles, id, {imageKey: await replaceImage(tx, imageKey, jpeg)});
  });
}

export const articleList: KeptList<Article> = {
  list: ({db}, view) => {
    const isShown = unlessAdministrator(view, eq(articles.published, true));
    return listingOf(db, ['articles'], () =>
      db.select().from(articles).where(isShown).orderBy(newestFirst, articles.id),
    );
  },

  create: (store, form) =>
    reviseList(store, 'articles', async tx => {
      const input = accept(articleInput, form);
      const createdAt = store.clock.now().iso;
      const article = {...input, createdAt, publishedAt: input.published ? createdAt : null};
      return onlyRow(await tx.insert(articles).values(article).returning());
    }),

  change: (store, id, form) =>
    reviseList(store, 'articles', async tx => {
      const change = accept(articleChange, form);
      // Mending a typo does not make an article the latest again.
      const isPublishing = change.published && !(await readArticle(tx, id)).published;
      const publishedAt = isPublishing ? store.clock.now().iso : undefined;
      return updateRow(tx, articles, id, {...change, publishedAt});
    }),

  remove: (store, id) =>
    reviseList(store, 'articles', async tx => {
      const {imageKey} = await deleteRow(tx, articles, id);
      await deleteImage(tx, imageKey);
    }),
};
