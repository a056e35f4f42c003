import { migrateDatabase } from '../../src/database/migrateDatabase';
import { insertRows } from '../../src/database/rows';
import { TABLE_NAMES } from '../../src/domain/records';
import { createFakeServices } from '../fakes';
import { createDevice } from '../fakes/device';

/**
 * Returns the stored fields of a device that holds a scenario. `records` maps
 * table names to records, and `photos` maps file names to base64 content.
 */
export const createStoredData = async (
  { settings, records = {}, photos = {}, schemaVersion },
  sqlJs,
) => {
  const device = createDevice();
  const { database, fileSystem } = createFakeServices(device, sqlJs);

  await database.open();
  await migrateDatabase(database);
  await database.transaction(async transaction => {
    for (const table of TABLE_NAMES) {
      await insertRows(transaction, table, records[table] ?? []);
    }
    if (schemaVersion) {
      await transaction.execute(`PRAGMA user_version = ${schemaVersion}`);
    }
  });
  for (const [fileName, content] of Object.entries(photos)) {
    await fileSystem.writeFile(
      fileSystem.getPhotoPath(fileName),
      content,
      'base64',
    );
  }

  return {
    databaseBytes: await database.exportBytes(),
    settingsText: JSON.stringify({ onboarded: true, ...settings }),
    files: device.files,
  };
};
