import { BACKUP_FILE_PREFIX, BACKUP_LIMITS } from '../constants/backup';
import { selectSettings } from '../store/settingsSlice';
import { sumBy } from '../utils/arrays';
import { getLocalDate } from '../utils/dates';
import { scaleProgress } from '../utils/progress';
import {
  createTemporaryDirectory,
  deleteTemporaryPath,
} from './backupFiles/temporaryFiles';
import { writeBackupDirectory } from './backupFiles/writeBackupDirectory';
import { runExclusively } from './commitWrite';
import { updateSettings } from './settings';

/** On iOS the library ignores a failed write within an entry, as on a full disk. */
const assertArchiveSize = async (archive, archivePath, expectedByteCount) => {
  const { entries = [] } = await archive.listEntries(archivePath);
  const byteCount = sumBy(entries, entry => entry.size);
  if (byteCount !== expectedByteCount) {
    throw new Error(
      `archivePath=${archivePath} lists byteCount=${byteCount}, not expectedByteCount=${expectedByteCount}`,
    );
  }
};

const exportArchive = async (services, workDirectory, options) => {
  const { archive, documentPicker } = services;
  const { createdDate, onProgress } = options;
  const directory = `${workDirectory}/content`;
  const archivePath = `${workDirectory}/${BACKUP_FILE_PREFIX} ${createdDate}.zip`;

  const byteCount = await writeBackupDirectory(services, {
    ...options,
    directory,
    onProgress: scaleProgress(onProgress, 0, 0.7),
  });
  if (byteCount === null) {
    return 'tooLarge';
  }
  await archive.packDirectory({
    directory,
    archivePath,
    onProgress: scaleProgress(onProgress, 0.7, 1),
  });
  await assertArchiveSize(archive, archivePath, byteCount);
  // This frees space for the picker's copy of the archive.
  await deleteTemporaryPath(services, directory);
  return (await documentPicker.saveDocument(archivePath)).status;
};

/** The file exists by now, so a failure here must not fail the save. */
const storeBackupDate =
  lastBackupDate =>
  (dispatch, getState, { logger }) => {
    try {
      dispatch(updateSettings({ lastBackupDate }));
    } catch (error) {
      logger.logError(error);
    }
  };

/**
 * Saves a backup where the user chooses, and calls `onProgress` with 0 to 1.
 * Resolves the status 'saved', 'canceled' or 'tooLarge'.
 */
export const saveBackup = ({
  includesPhotos,
  onProgress,
  limits = BACKUP_LIMITS,
}) =>
  runExclusively('saveBackup', async (dispatch, getState, services) => {
    const createdDate = getLocalDate();
    const workDirectory = await createTemporaryDirectory(services);
    try {
      const status = await exportArchive(services, workDirectory, {
        createdDate,
        settings: selectSettings(getState()),
        includesPhotos,
        limits,
        onProgress,
      });
      if (status === 'saved') {
        dispatch(storeBackupDate(createdDate));
      }
      return status;
    } finally {
      await deleteTemporaryPath(services, workDirectory);
    }
  });
