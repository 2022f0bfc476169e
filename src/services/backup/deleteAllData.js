import { deleteAllRows, eraseDeletedRows } from '@/storage/backup/databaseFile';
import { selectProfile } from '@/storage/profileRepository';

async function eraseDeletedRowsIfEmpty(connection) {
  const profile = await selectProfile(connection);
  if (!profile) await eraseDeletedRows(connection);
}

/**
 * Removes cached backup files and, before onboarding, the deleted rows that the database file still
 * holds. It also runs at launch, which completes a delete-all that a kill interrupted. Never rejects.
 */
export async function eraseResidualData({ platform, database }) {
  await platform.files.clearCache().catch(platform.logger.logError);
  await database.read(eraseDeletedRowsIfEmpty).catch(platform.logger.logError);
}

/** Rejects only when the data is unchanged. An unfinished run then continues. */
export async function deleteAllData(context, { recorder }) {
  await recorder.closeRunAfter(() => context.database.writeWithoutForeignKeys(deleteAllRows));
  await eraseResidualData(context);
  context.announceChange();
}
