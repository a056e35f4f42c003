import { BACKUP_LIMITS } from '../constants/backup';
import { listRecords } from '../database/records';
import { countReplacedRecords } from '../database/restoreTables';
import { compareMedications } from '../domain/backup/compareMedications';
import { InvalidBackupError } from '../domain/backup/InvalidBackupError';
import {
  listRecordPhotoNames,
  replacePhotoNames,
} from '../domain/backup/recordPhotos';
import { selectSettings } from '../store/settingsSlice';
import { scaleProgress } from '../utils/progress';
import { measurePhotos } from './backupFiles/measurePhotos';
import {
  createTemporaryDirectory,
  deleteTemporaryPath,
} from './backupFiles/temporaryFiles';
import { unpackPickedFile } from './backupFiles/unpackPickedFile';
import { validateBackupDirectory } from './backupFiles/validateBackupDirectory';

/** Each restore renames the photos, so they are compared by file size. */
const findMedicationChanges = async ({ database, fileSystem }, backup) => {
  const table = 'medications';
  const medications = await database.transaction(transaction =>
    listRecords(transaction, { table }),
  );
  const photoSizes = await measurePhotos(
    fileSystem,
    listRecordPhotoNames(table, medications),
    fileSystem.getPhotoPath,
  );
  return compareMedications(
    replacePhotoNames(table, medications, photoSizes),
    replacePhotoNames(table, backup.medications, backup.photoSizes),
  );
};

/** Resolves `{ status: 'picked', uri, size }` or the status 'canceled'. */
export const pickBackupFile =
  () =>
  (dispatch, getState, { documentPicker }) =>
    documentPicker.pickDocument();

/**
 * Unpacks and validates `pickedFile`, and calls `onProgress` with 0 to 1. It
 * changes no stored data. Resolves the `status` and `damagedPart` of an
 * `InvalidBackupError`, or the status 'valid' with the `backup` and the `effects`
 * of restoring it. A valid backup's files remain until `closeBackup`.
 */
export const openBackup =
  ({ pickedFile, onProgress, limits = BACKUP_LIMITS }) =>
  async (dispatch, getState, services) => {
    const { database, fileSystem } = services;
    const workDirectory = await createTemporaryDirectory(services);
    try {
      const directory = await unpackPickedFile(services, {
        pickedFile,
        directory: workDirectory,
        limits,
        onProgress: scaleProgress(onProgress, 0, 0.3),
      });
      const backup = await validateBackupDirectory(fileSystem, {
        directory,
        limits,
        onProgress: scaleProgress(onProgress, 0.3, 1),
      });
      return {
        status: 'valid',
        backup: { ...backup, directory, workDirectory },
        effects: {
          replacedCounts: await database.transaction(countReplacedRecords),
          medicationChanges: await findMedicationChanges(services, backup),
          disablesReminder:
            backup.settings.reminderEnabled ||
            selectSettings(getState()).reminderEnabled,
        },
      };
    } catch (error) {
      await deleteTemporaryPath(services, workDirectory);
      if (error instanceof InvalidBackupError) {
        return { status: error.status, damagedPart: error.damagedPart };
      }
      throw error;
    }
  };

/** Deletes the unpacked files of a `backup` from `openBackup`. Never rejects. */
export const closeBackup = backup => (dispatch, getState, services) =>
  deleteTemporaryPath(services, backup.workDirectory);
