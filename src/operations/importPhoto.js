import { generatePhotoName } from '../database/photos';
import { addImportedPhoto } from '../store/editorSlice';

/**
 * Copies a picked photo into app storage under a new name. Resolves the picker's
 * `status` and, if it is 'picked', that name as `photoUri`. `endEditing`
 * deletes the file unless a saved record uses it.
 */
export const importPhoto =
  source =>
  async (dispatch, getState, { database, fileSystem, imagePicker }) => {
    const { status, path } = await imagePicker.pickImage(source);
    if (status !== 'picked') {
      return { status };
    }
    const photoUri = await database.transaction(generatePhotoName);
    dispatch(addImportedPhoto(photoUri));
    await fileSystem.copyFile(path, fileSystem.getPhotoPath(photoUri));
    return { status, photoUri };
  };
