// Builds, saves, opens and compares backups without the user interface.
import { DEFAULT_SETTINGS } from '../src/constants/settings';
import { serializeBackup } from '../src/domain/backup/serializeBackup';
import { TABLE_NAMES } from '../src/domain/records';
import { openBackup, pickBackupFile } from '../src/operations/openBackup';
import { restoreBackup } from '../src/operations/restoreBackup';

/** Returns `records` with an empty list for each table that it omits. */
export const fillTables = records => ({
  ...Object.fromEntries(TABLE_NAMES.map(table => [table, []])),
  ...records,
});

/** Returns the backup file of a scenario, dated January 2, 2027. */
export const buildBackupText = ({ settings, records, photos = {} } = {}) =>
  serializeBackup(
    {
      createdDate: '2027-01-02',
      settings: { ...DEFAULT_SETTINGS, ...settings },
      records: fillTables(records),
    },
    new Map(Object.entries(photos)),
  );

export const openBackupText = async ({ store, device }, text) => {
  device.pickedDocumentText = text;
  return store.dispatch(openBackup(await store.dispatch(pickBackupFile())));
};

export const restoreBackupText = async (context, text) => {
  const { backup, ...result } = await openBackupText(context, text);
  if (!backup) {
    throw new Error(`openBackup resolved ${JSON.stringify(result)}`);
  }
  return context.store.dispatch(restoreBackup(backup));
};

/** Resolves all tables, with each generated `photoUri` replaced by its base64 `photo`. */
export const readTablesWithPhotos = async ({ services, readTables }) => {
  const { fileSystem } = services;
  const tables = await readTables();
  const people = await Promise.all(
    tables.people.map(async ({ photoUri, ...person }) => ({
      ...person,
      photo:
        photoUri &&
        (await fileSystem.readFile(
          fileSystem.getPhotoPath(photoUri),
          'base64',
        )),
    })),
  );
  return { ...tables, people };
};

/** Returns a list that collects the name of each later service call. */
export const recordCallNames = device => {
  const callNames = [];
  device.onCall = callName => callNames.push(callName);
  return callNames;
};
