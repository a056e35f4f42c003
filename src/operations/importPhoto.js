import { generatePhotoName } from '../database/photos';

/**
 * Copies a picked photo into app storage under a new name. Resolves the picker's
 * `status` and, if it is 'picked', that name as `photoUri`. Until a saved record
 * uses the file, `deleteUnusedPhotos` removes it.
 */
export const importPhoto =
  source =>
  async (dispatch, getState, { database, fileSystem, imagePicker }) => {
    const { status, path } = await imagePicker.pickImage(source);
    if (status !== 'picked') {
      return { status };
    }
    const photoUri = await database.transaction(generatePhotoName);
    await fileSystem.copyFile(path, fileSystem.getPhotoPath(photoUri));
    return { status, photoUri };
  };
