import { PREVIEW_LENGTH } from '../utils/text';
import { deleteRow, findRow, saveRow, selectRows } from './rows';

/** Resolves the newest notes, with the start of each body as `preview`. */
export const listNotes = (transaction, { limit }) =>
  selectRows(
    transaction,
    `SELECT id, title, substr(body, 1, ${PREVIEW_LENGTH}) AS preview
     FROM notes ORDER BY updatedAt DESC LIMIT ?`,
    [limit],
  );

export const findNote = (transaction, id) => findRow(transaction, 'notes', id);

export const saveNoteRow = (transaction, note) =>
  saveRow(transaction, 'notes', note);

export const deleteNoteRow = (transaction, id) =>
  deleteRow(transaction, 'notes', id);
