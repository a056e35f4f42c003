import { listUsedPhotoNames } from '../database/photos';

/** Deletes the photo files that no record uses. A failed query deletes none. */
export const deleteUnusedPhotos =
  () =>
  async (dispatch, getState, { database, fileSystem }) => {
    const usedNames = new Set(await database.transaction(listUsedPhotoNames));
    for (const fileName of await fileSystem.listPhotoNames()) {
      if (!usedNames.has(fileName)) {
        await fileSystem.deleteFile(fileSystem.getPhotoPath(fileName));
      }
    }
  };
