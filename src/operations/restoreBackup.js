import { generatePhotoName } from '../database/photos';
import { restoreTables } from '../database/restoreTables';
import { replacePhotoNames } from '../domain/backup/recordPhotos';
import { selectSettings } from '../store/settingsSlice';
import { getTimestamp } from '../utils/dates';
import { scaleProgress } from '../utils/progress';
import {
  getBackupPhotoPath,
  getPagePath,
  readPage,
} from './backupFiles/backupDirectory';
import { commitExclusiveWrite, runExclusively } from './commitWrite';
import { deleteUnusedPhotos } from './deleteUnusedPhotos';
import { updateSettings } from './settings';

/** Copies the photos under new names. Resolves a map from old to new names. */
const importPhotos = async ({ database, fileSystem }, backup, onProgress) => {
  const newNames = new Map();
  for (const photoName of backup.photoSizes.keys()) {
    const newName = await database.transaction(generatePhotoName);
    await fileSystem.copyFile(
      getBackupPhotoPath(backup.directory, photoName),
      fileSystem.getPhotoPath(newName),
    );
    newNames.set(photoName, newName);
    onProgress(newNames.size / backup.photoSizes.size);
  }
  return newNames;
};

const restoreRecords =
  (backup, onProgress) => async (dispatch, getState, services) => {
    const { directory, pageCount } = backup;
    const reportPhotoProgress = scaleProgress(onProgress, 0, 0.2);
    const reportPageProgress = scaleProgress(onProgress, 0.2, 1);
    const newNames = await importPhotos(services, backup, reportPhotoProgress);

    const insertPages = async insertRecords => {
      for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
        const path = getPagePath(directory, pageNumber);
        const tables = await readPage(services.fileSystem, path);
        for (const { table, records } of tables) {
          await insertRecords(
            table,
            replacePhotoNames(table, records, newNames),
          );
        }
        reportPageProgress(pageNumber / pageCount);
      }
    };
    await dispatch(
      commitExclusiveWrite(transaction =>
        restoreTables(transaction, insertPages),
      ),
    );
  };

const mergeSettings = (currentSettings, { settings, createdDate }) => ({
  ...settings,
  // The user must still be able to read the screen afterward.
  textScale: Math.max(currentSettings.textScale, settings.textScale),
  highContrast: currentSettings.highContrast || settings.highContrast,
  reminderEnabled: false,
  reminderPermissionDenied: false,
  onboarded: true,
  lastBackupDate: createdDate,
  restoredAt: getTimestamp(),
});

/**
 * Runs the steps after the commit: the settings, the draft and the reminder.
 * Resolves the status 'restored' or 'settingsFailed', and never rejects.
 */
export const finishRestore =
  backup =>
  async (dispatch, getState, { draftStorage, logger, notifications }) => {
    try {
      draftStorage.clear();
      dispatch(
        updateSettings(mergeSettings(selectSettings(getState()), backup)),
      );
    } catch (error) {
      logger.logError(error);
      return 'settingsFailed';
    }
    // `syncReminder` repeats this on the next return to the foreground.
    await notifications.cancelReminder().catch(logger.logError);
    return 'restored';
  };

/**
 * Restores a `backup` from `openBackup`, and calls `onProgress` with 0 to 1.
 * Rejects only if the stored data is unchanged. Otherwise resolves the status of
 * `finishRestore`.
 */
export const restoreBackup = ({ backup, onProgress }) =>
  runExclusively('restoreBackup', async (dispatch, getState, { logger }) => {
    try {
      await dispatch(restoreRecords(backup, onProgress));
      return await dispatch(finishRestore(backup));
    } finally {
      // Deletes the old photos after a commit and the new ones after a failure.
      // The next launch repeats this.
      await dispatch(deleteUnusedPhotos()).catch(logger.logError);
    }
  });
