import { replaceAllTables } from '../database/allTables';
import { generatePhotoName } from '../database/photos';
import { commitWrite } from './commitWrite';
import { deleteUnusedPhotos } from './deleteUnusedPhotos';
import { updateSettings } from './settings';

/** Writes the base64 `photo` under a new name and resolves that name. */
const writePhoto = async ({ database, fileSystem }, photo) => {
  const photoName = await database.transaction(generatePhotoName);
  const path = fileSystem.getPhotoPath(photoName);
  await fileSystem.writeFile(path, photo, 'base64');
  return photoName;
};

const replaceRecords = records => async (dispatch, getState, services) => {
  const people = [];
  for (const { photo, ...person } of records.people) {
    const photoUri = photo ? await writePhoto(services, photo) : null;
    people.push({ ...person, photoUri });
  }
  await dispatch(
    commitWrite(transaction =>
      replaceAllTables(transaction, { ...records, people }),
    ),
  );
};

/**
 * Applies the settings of `backup`, with the reminder off. Resolves the status
 * 'restored' or 'settingsFailed', and never rejects.
 */
export const restoreSettings =
  backup =>
  async (dispatch, getState, { logger, notifications }) => {
    try {
      dispatch(
        updateSettings({
          ...backup.settings,
          reminderEnabled: false,
          reminderPermissionDenied: false,
          onboarded: true,
          lastBackupDate: backup.createdDate,
        }),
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
 * Replaces all data with a `backup` from `openBackup`. Rejects only if the stored
 * data is unchanged. Otherwise resolves the status of `restoreSettings`.
 */
export const restoreBackup =
  backup =>
  async (dispatch, getState, { logger }) => {
    try {
      await dispatch(replaceRecords(backup.records));
      return await dispatch(restoreSettings(backup));
    } finally {
      // Deletes the old photos after a commit and the new ones after a failure.
      // The next launch repeats this.
      await dispatch(deleteUnusedPhotos()).catch(logger.logError);
    }
  };
