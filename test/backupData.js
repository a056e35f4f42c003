// Saves, opens, restores and compares backups without the user interface.
import { getFileBytes, listPathsBelow } from '../dev/fakes/fileSystem';
import { BACKUP_LIMITS } from '../src/constants/backup';
import { PHOTO_TABLE_NAMES, RECORD_TYPES } from '../src/domain/records';
import { openBackup, pickBackupFile } from '../src/operations/openBackup';
import { restoreBackup } from '../src/operations/restoreBackup';
import { saveBackup } from '../src/operations/saveBackup';

const completeOptions = ({ limits, ...options } = {}) => ({
  onProgress: () => {},
  limits: { ...BACKUP_LIMITS, ...limits },
  ...options,
});

/** Resolves the `status`, with the `fileName` and `bytes` of the last saved file. */
export const saveBackupFile = async ({ store, device }, options) => {
  const status = await store.dispatch(
    saveBackup({ includesPhotos: true, ...completeOptions(options) }),
  );
  return { status, ...device.savedDocuments.at(-1) };
};

export const openBackupFile = async ({ store, device }, bytes, options) => {
  device.pickedDocument = bytes;
  const pickedFile = await store.dispatch(pickBackupFile());
  return store.dispatch(
    openBackup({ pickedFile, ...completeOptions(options) }),
  );
};

export const restoreBackupFile = async (context, bytes, options) => {
  const { backup, ...result } = await openBackupFile(context, bytes);
  if (!backup) {
    throw new Error(`openBackup resolved ${JSON.stringify(result)}`);
  }
  return context.store.dispatch(
    restoreBackup({ backup, ...completeOptions(options) }),
  );
};

/**
 * Resolves all tables, with each generated photo name replaced by its base64
 * content as `photo`. Rejects if a photo file is missing.
 */
export const readTablesWithPhotos = async ({
  device,
  services,
  readTables,
}) => {
  const readPhoto = name =>
    Buffer.from(
      getFileBytes(device, services.fileSystem.getPhotoPath(name)),
    ).toString('base64');
  const tables = await readTables();
  for (const table of PHOTO_TABLE_NAMES) {
    tables[table] = tables[table].map(
      ({ [RECORD_TYPES[table].photoField]: name, ...record }) => ({
        ...record,
        photo: name && readPhoto(name),
      }),
    );
  }
  return tables;
};

export const listTemporaryPaths = device =>
  listPathsBelow(device, '/temporary');

/** Returns a list that collects the name of each later service call. */
export const recordCallNames = device => {
  const callNames = [];
  device.onCall = callName => callNames.push(callName);
  return callNames;
};
