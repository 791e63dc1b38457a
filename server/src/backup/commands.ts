import {dump} from './dump';
import {batchesIn, checkBackup} from './file';
import {dumpFromServer} from './live';
import {load} from './load';
import {saveBackup} from './save';
import {ConfigError, throwConfigError} from '../configError';
import {FolderInUse, holdsDatabase} from '../db/embedded';
import {readMigrations} from '../db/migrations';
import {inOneTransaction, type DatabasePlace} from '../db/open';

export async function backUp(place: DatabasePlace, file: string): Promise<void> {
  // Run in the wrong folder, it would otherwise make an empty database there.
  if (!place.databaseUrl && !holdsDatabase(place.dataDir)) {
    throw new ConfigError(`DATA_DIR (${place.dataDir}) holds no database to back up.`);
  }
  try {
    await inOneTransaction(place, tx => saveBackup(file, dump(tx)));
  } catch (error) {
    if (!(error instanceof FolderInUse)) throwConfigError(`${file} was not written`, error);
    await saveBackup(file, dumpFromServer(place.dataDir));
  }
}

export async function restore(
  place: DatabasePlace,
  file: string,
  migrations = readMigrations(),
): Promise<void> {
  const backup = {schemaVersion: await checkBackup(file), batches: batchesIn(file)};
  await inOneTransaction(place, tx => load(tx, backup, migrations)).catch(error =>
    throwConfigError('Nothing was restored, because the database refused the backup', error),
  );
}
