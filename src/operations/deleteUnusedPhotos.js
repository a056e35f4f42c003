import { listUsedPhotoNames } from '../database/photos';
import { parseDraft } from '../domain/drafts';
import { RECORD_TYPES } from '../domain/records';
import { selectImportedPhotoNames } from '../store/editorSlice';
import { selectExclusiveOperation } from '../store/exclusiveOperationSlice';

const readDraftPhotoName = draftStorage => {
  const draft = parseDraft(draftStorage.read());
  return draft?.values[RECORD_TYPES[draft.table].photoField];
};

/**
 * Deletes the photo files that no record, draft or open editor uses. A failed
 * read deletes none. It can overlap other work because of the order of its
 * reads: a photo is first a file, then unsaved, then in a record.
 */
export const deleteUnusedPhotos =
  () =>
  async (dispatch, getState, { database, draftStorage, fileSystem }) => {
    const callingOperation = selectExclusiveOperation(getState());
    const fileNames = await fileSystem.listPhotoNames();
    // A restore that began meanwhile has photos whose records are not committed.
    if (selectExclusiveOperation(getState()) !== callingOperation) {
      return;
    }
    const usedNames = new Set([
      ...selectImportedPhotoNames(getState()),
      readDraftPhotoName(draftStorage),
      ...(await database.transaction(listUsedPhotoNames)),
    ]);
    for (const fileName of fileNames) {
      if (!usedNames.has(fileName)) {
        await fileSystem.deleteFile(fileSystem.getPhotoPath(fileName));
      }
    }
  };
