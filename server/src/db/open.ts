import type {Database} from './database';
import {openEmbedded} from './embedded';
import {openPostgres} from './postgres';

/** Opens the database that the settings name, and brings its schema up to date. */
export function openDatabase(place: {databaseUrl?: string; dataDir: string}): Promise<Database> {
  return place.databaseUrl ? openPostgres(place.databaseUrl) : openEmbedded(place.dataDir);
}
