import {DrizzleQueryError} from 'drizzle-orm';

function sqlStateOf(error: unknown): string | null {
  const cause = error instanceof DrizzleQueryError ? error.cause : null;
  return cause && 'severity' in cause && 'code' in cause ? String(cause.code) : null;
}

/** The index's name, if a write would have repeated one of its keys. */
export function violatedUniqueIndex(error: unknown): string | undefined {
  const {cause} = error as {cause?: {constraint?: string}};
  return sqlStateOf(error) === '23505' ? cause?.constraint : undefined;
}

export function isMissingReference(error: unknown): boolean {
  return sqlStateOf(error) === '23503';
}

// Connection, read-only standby, sign-in, missing or closed database, resources, shutdown and disk.
const outageStates = /^(08|25006|28|3D|53|55000|57|58)/;

/** The database did not answer, or answered that it cannot serve now. */
export function isOutage(error: unknown): boolean {
  const state = sqlStateOf(error);
  return state ? outageStates.test(state) : error instanceof DrizzleQueryError;
}
