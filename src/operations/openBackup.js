import { MAX_BACKUP_BYTES } from '../constants/backup';
import { readAllTables } from '../database/allTables';
import { parseBackup } from '../domain/backup/parseBackup';
import { summarizeRecords } from '../domain/backup/summarizeRecords';
import { selectSettings } from '../store/settingsSlice';

const TOO_LARGE = { status: 'tooLarge' };

const parsePickedFile = async (services, { uri, size }) => {
  const { documentPicker, fileSystem, logger } = services;
  if (size !== null && size > MAX_BACKUP_BYTES) {
    return TOO_LARGE;
  }
  const path = await documentPicker.copyDocument(uri);
  try {
    // The copy has a size even if the picker reported none.
    if ((await fileSystem.getFileSize(path)) > MAX_BACKUP_BYTES) {
      return TOO_LARGE;
    }
    return parseBackup(await fileSystem.readFile(path, 'utf8'));
  } finally {
    await fileSystem.deleteFile(path).catch(logger.logError);
  }
};

/** Resolves `{ status: 'picked', uri, size }` or the status 'canceled'. */
export const pickBackupFile =
  () =>
  (dispatch, getState, { documentPicker }) =>
    documentPicker.pickDocument();

/**
 * Validates `pickedFile` and changes no stored data. Resolves the result of
 * `parseBackup` or the status 'tooLarge'. A valid result adds the effects of a
 * restore: `lossSummary`, the records it replaces, and `disablesReminder`.
 */
export const openBackup =
  pickedFile => async (dispatch, getState, services) => {
    const result = await parsePickedFile(services, pickedFile);
    if (result.status !== 'valid') {
      return result;
    }
    const storedRecords = await services.database.transaction(readAllTables);
    return {
      ...result,
      lossSummary: summarizeRecords(storedRecords),
      disablesReminder:
        result.backup.settings.reminderEnabled ||
        selectSettings(getState()).reminderEnabled,
    };
  };
