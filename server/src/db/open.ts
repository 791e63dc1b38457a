import type {Database, Db} from './database';
import {connectEmbedded, openEmbedded} from './embedded';
import {connectPostgres, openPostgres} from './postgres';

export interface DatabasePlace {
  databaseUrl?: string;
  dataDir: string;
}

/** Opens the database that the settings name, and brings its schema up to date. */
export function openDatabase({databaseUrl, dataDir}: DatabasePlace): Promise<Database> {
  return databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir);
}

/** Works in one transaction on the database as it stands, without migrating it. */
export async function inOneTransaction<Result>(
  {databaseUrl, dataDir}: DatabasePlace,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const connection = await (databaseUrl ? connectPostgres(databaseUrl) : connectEmbedded(dataDir));
  return connection.transaction(work).finally(connection.close);
}
