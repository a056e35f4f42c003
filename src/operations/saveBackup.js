import { BACKUP_FILE_PREFIX, MAX_BACKUP_BYTES } from '../constants/backup';
import { readAllTables } from '../database/allTables';
import { serializeBackup } from '../domain/backup/serializeBackup';
import { selectSettings } from '../store/settingsSlice';
import { getLocalDate } from '../utils/dates';
import { calculateBase64Length, countUtf8Bytes } from '../utils/encoding';
import { updateSettings } from './settings';

const listExistingPhotoNames = async (fileSystem, people) => {
  const existingNames = new Set(await fileSystem.listPhotoNames());
  return people
    .map(person => person.photoUri)
    .filter(photoName => existingNames.has(photoName));
};

/** Resolves the bytes that the photos add to a backup, without reading them. */
const measurePhotos = async (fileSystem, photoNames) => {
  let byteCount = 0;
  for (const photoName of photoNames) {
    const path = fileSystem.getPhotoPath(photoName);
    byteCount += calculateBase64Length(await fileSystem.getFileSize(path));
  }
  return byteCount;
};

const readPhotos = async (fileSystem, photoNames) => {
  const photosByName = new Map();
  for (const photoName of photoNames) {
    const path = fileSystem.getPhotoPath(photoName);
    photosByName.set(photoName, await fileSystem.readFile(path, 'base64'));
  }
  return photosByName;
};

const exportFile = async (services, fileName, text) => {
  const { documentPicker, fileSystem, logger } = services;
  const path = fileSystem.getTemporaryPath(fileName);
  try {
    await fileSystem.writeFile(path, text, 'utf8');
    return await documentPicker.saveDocument(path);
  } finally {
    await fileSystem.deleteFile(path).catch(logger.logError);
  }
};

/**
 * Saves a backup where the user chooses. Resolves the status: 'saved',
 * 'canceled', 'photosTooLarge', or 'recordsTooLarge' if the file would exceed
 * the limit even without photos.
 */
export const saveBackup =
  ({ includesPhotos }) =>
  async (dispatch, getState, services) => {
    const { database, fileSystem, logger } = services;
    const createdDate = getLocalDate();
    const records = await database.transaction(readAllTables);
    const data = { createdDate, settings: selectSettings(getState()), records };

    const freeBytes = MAX_BACKUP_BYTES - countUtf8Bytes(serializeBackup(data));
    if (freeBytes < 0) {
      return 'recordsTooLarge';
    }
    const photoNames = includesPhotos
      ? await listExistingPhotoNames(fileSystem, records.people)
      : [];
    if ((await measurePhotos(fileSystem, photoNames)) > freeBytes) {
      return 'photosTooLarge';
    }

    const { status } = await exportFile(
      services,
      `${BACKUP_FILE_PREFIX} ${createdDate}.json`,
      serializeBackup(data, await readPhotos(fileSystem, photoNames)),
    );
    if (status === 'saved') {
      try {
        dispatch(updateSettings({ lastBackupDate: createdDate }));
      } catch (error) {
        // The file exists, so the save must not be reported as failed.
        logger.logError(error);
      }
    }
    return status;
  };
