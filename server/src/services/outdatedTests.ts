import type {Db} from '../db/database';
import {findLastChangeVersions} from '../models/events';
import type {TestRow} from '../models/registrations';

export type VersionSeen = (test: TestRow) => number | null | undefined;

/** Those that have changed since their author saw them. A reply alone does not count. */
export async function findOutdatedIds(
  db: Db,
  tests: TestRow[],
  versionSeen: VersionSeen,
): Promise<Set<string>> {
  const seenOf = (test: TestRow): number => versionSeen(test) ?? test.version;
  const differing = tests.filter(test => seenOf(test) !== test.version);
  const lastChanges = await findLastChangeVersions(
    db,
    differing.map(({id}) => id),
  );
  const outdated = differing.filter(
    test => seenOf(test) > test.version || seenOf(test) < (lastChanges.get(test.id) ?? 0),
  );
  return new Set(outdated.map(({id}) => id));
}
