import type {QueuePage, QueueRow, Status} from '@covid-health/domain';

import type {VisibleRange} from '../../device/list/virtualListProps';

export type Cursor = string | null;

export interface QueueEntry {
  id: string;
  row: QueueRow;
  /** The row's status when it joined the list. It offers a step only from that one. */
  listedStatus: Status;
  /** Of the page that brought it. */
  cursor: Cursor;
}

/** The rows loaded so far. None leaves or moves: one that no longer matches shows what it became. */
export interface Listing {
  entries: QueueEntry[];
  lastCursor: Cursor;
  next: Cursor;
}

export const emptyListing: Listing = {entries: [], lastCursor: null, next: null};

/** Replies can overtake each other, so a row never goes back to an earlier version. */
export function withRows(listing: Listing, rows: readonly QueueRow[]): Listing {
  const byId = new Map(rows.map(row => [row.id, row]));
  const entries = listing.entries.map(entry => {
    const row = byId.get(entry.id);
    return row && row.version >= entry.row.version ? {...entry, row} : entry;
  });
  return {...listing, entries};
}

export function without(listing: Listing, ids: readonly string[]): Listing {
  return {...listing, entries: listing.entries.filter(({id}) => !ids.includes(id))};
}

/** Rows that are new to the list take their turn among those below the ones in view. */
export function withPage(
  listing: Listing,
  cursor: Cursor,
  {items, next}: QueuePage,
  {endIndex}: VisibleRange,
): Listing {
  const {entries} = withRows(listing, items);
  const known = new Set(entries.map(({id}) => id));
  const below = entries.splice(endIndex + 1);
  for (const row of items.filter(({id}) => !known.has(id))) {
    const {id, status, createdAt} = row;
    const turn = below.findLastIndex(entry => entry.row.createdAt <= createdAt) + 1;
    below.splice(turn, 0, {id, row, listedStatus: status, cursor});
  }
  const isLast = cursor === listing.lastCursor || (cursor !== null && cursor === listing.next);
  return {...listing, entries: [...entries, ...below], ...(isLast && {lastCursor: cursor, next})};
}

const rowsBeyondView = 20;

/** What a refresh reads again, however many rows are loaded. */
export function nearView(
  {entries, lastCursor}: Listing,
  {startIndex, endIndex}: VisibleRange,
): {entries: QueueEntry[]; cursors: Cursor[]} {
  const end = endIndex + 1 + rowsBeyondView;
  const near = entries.slice(Math.max(0, startIndex - rowsBeyondView), end);
  const cursors = new Set(near.map(({cursor}) => cursor));
  if (end >= entries.length) cursors.add(lastCursor);
  return {entries: near, cursors: [...cursors]};
}
