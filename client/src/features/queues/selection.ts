import type {QueueRow, Selection} from '@covid-health/domain';

export interface Selected {
  /** The step is refused if the request has changed since this version. */
  version: number;
  /** As the officer saw it. "Select all" takes rows that are not loaded too. */
  row?: QueueRow;
}

export type SelectedRows = ReadonlyMap<string, Selected>;

export function selectionOf(row: QueueRow): SelectedRows {
  return new Map([[row.id, {version: row.version, row}]]);
}

export function toggled(selected: SelectedRows, row: QueueRow): SelectedRows {
  const after = new Map(selected);
  return after.delete(row.id) ? after : after.set(row.id, {version: row.version, row});
}

/** Whatever matches now. A row that was ticked by hand keeps the version that the officer saw. */
export function withAll(selected: SelectedRows, {versions}: Selection): SelectedRows {
  return new Map(
    Object.entries(versions).map(([id, version]) => {
      const ticked = selected.get(id);
      return [id, ticked?.row ? ticked : {version}];
    }),
  );
}

export function versionsOf(selected: SelectedRows): Selection['versions'] {
  return Object.fromEntries([...selected].map(([id, {version}]) => [id, version]));
}

/** Null if some are known only by their version. */
export function rowsOf(selected: SelectedRows): QueueRow[] | null {
  const rows = [...selected.values()].flatMap(({row}) => row ?? []);
  return rows.length === selected.size ? rows : null;
}

export function onlyRowOf(selected: SelectedRows): QueueRow | undefined {
  return selected.size === 1 ? rowsOf(selected)?.[0] : undefined;
}
