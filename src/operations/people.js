import {
  deletePersonRow,
  generatePhotoName,
  savePersonRow,
} from '../database/people';
import { commitWrite } from './commitWrite';

export const savePerson = person =>
  commitWrite(transaction => savePersonRow(transaction, person));

export const deletePerson = id =>
  commitWrite(transaction => deletePersonRow(transaction, id));

/**
 * Copies a picked photo into app storage under a new name. Resolves the picker's
 * `status` and, if it is 'picked', that name as `photoUri`. Until a saved person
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
