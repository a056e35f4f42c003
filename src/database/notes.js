import { PREVIEW_LENGTH } from '../utils/text';
import { selectRows } from './rows';

/** Resolves the newest notes, with the start of each body as `preview`. */
export const listNotes = (transaction, { limit }) =>
  selectRows(
    transaction,
    `SELECT id, title, substr(body, 1, ${PREVIEW_LENGTH}) AS preview
     FROM notes ORDER BY updatedAt DESC LIMIT ?`,
    [limit],
  );
