import {desc, eq, sql} from 'drizzle-orm';

import type {Db} from '../db/database';
import {recordQueries} from '../db/records';
import {articles} from '../db/schema/content';

export type ArticleRow = typeof articles.$inferSelect;

export const {
  find: findArticle,
  insert: insertArticle,
  update: updateArticle,
  remove: deleteArticle,
} = recordQueries(articles);

/** Newest first. */
export function listArticles(db: Db, {withHidden}: {withHidden: boolean}): Promise<ArticleRow[]> {
  return db
    .select()
    .from(articles)
    .where(withHidden ? undefined : eq(articles.published, true))
    .orderBy(desc(sql`coalesce(${articles.publishedAt}, ${articles.createdAt})`), articles.id);
}
