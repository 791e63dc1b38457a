import {demand} from './api';
import type {AppThunk} from './thunks';

type Changed<Item> = {items: Item[]; etag: string | null};

/** Resolves to null when the server's list still has that ETag, and rejects with any failure. */
export function askIfChanged<Item>(
  path: string,
  etag?: string | null,
): AppThunk<Promise<Changed<Item> | null>> {
  return demand({
    path,
    headers: etag ? {'If-None-Match': etag} : {},
    read: async response =>
      response.status === 304
        ? null
        : {...(await response.json()), etag: response.headers.get('ETag')},
  });
}
