import type {Actor} from '@covid-health/domain';

/** `revision` changes whenever the items would, and is much cheaper to read. */
export interface Listing<Item> {
  revision: string;
  load: () => Promise<Item[]>;
}

export interface ListView {
  /** Set when staff ask to see what is inactive or unpublished too. */
  staff: Actor | null;
  districtId?: string | null;
}

/** For items that cost no more to read than a revision would. */
export function listingOf<Item>(items: Item[]): Listing<Item> {
  return {revision: JSON.stringify(items), load: () => Promise.resolve(items)};
}

const alphabet = new Intl.Collator('en', {numeric: true});

/** Sorted here because the two databases collate differently. */
export function byName<Item extends {name: string | null}>(items: Item[]): Item[] {
  return items.sort((one, other) => alphabet.compare(one.name ?? '', other.name ?? ''));
}
