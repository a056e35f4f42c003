import { findRecordByName } from '../database/records';
import { RECORD_TYPES } from '../domain/records';
import { resetEditor } from '../store/editorSlice';
import { normalizeName } from '../utils/text';
import { deleteUnusedPhotos } from './deleteUnusedPhotos';
import { storeDraft } from './drafts';

const findDuplicate = (transaction, { table, record, storedRecord }) => {
  const { nameField, warnsOfDuplicateName } = RECORD_TYPES[table];
  if (!warnsOfDuplicateName) {
    return null;
  }
  const name = record[nameField];
  const keepsName =
    storedRecord &&
    normalizeName(storedRecord[nameField]) === normalizeName(name);
  return keepsName ? null : findRecordByName(transaction, { table, name });
};

/**
 * Resolves what to ask before saving `record`: `duplicate`, another record with
 * its new name or `null`, and the `warnings` of the optional `findSaveWarnings`.
 */
export const findSaveConflicts =
  ({ table, record, storedRecord, findSaveWarnings }) =>
  (dispatch, getState, { database, locale }) =>
    database.transaction(async transaction => ({
      duplicate: await findDuplicate(transaction, {
        table,
        record,
        storedRecord,
      }),
      warnings: findSaveWarnings
        ? await findSaveWarnings(transaction, {
            record,
            storedRecord,
            regionCode: locale.getRegionCode(),
          })
        : [],
    }));

/**
 * Follows every save, delete and discard in an editor of `table`. It clears the
 * draft, marks `savedRecordId` and deletes the photos that are now unused. It
 * never rejects, because the next launch repeats the cleanup.
 */
export const endEditing =
  (table, savedRecordId = null) =>
  async (dispatch, getState, { logger }) => {
    dispatch(storeDraft(null));
    dispatch(resetEditor(savedRecordId));
    if (RECORD_TYPES[table].photoField) {
      await dispatch(deleteUnusedPhotos()).catch(logger.logError);
    }
  };
