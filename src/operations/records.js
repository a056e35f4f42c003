import {
  deleteRecordRow,
  listRecords,
  saveRecordOrder,
  saveRecordRow,
} from '../database/records';
import { commitWrite } from './commitWrite';

/** Resolves the record's id. */
export const saveRecord = (table, record) =>
  commitWrite(transaction => saveRecordRow(transaction, table, record));

export const deleteRecord = (table, id) =>
  commitWrite(transaction => deleteRecordRow(transaction, table, id));

/**
 * Swaps a record with the one at `indexOffset`, 1 or -1, and resolves its new
 * index. It reads the stored order, so that queued moves all apply.
 */
export const moveRecord = (table, id, indexOffset) =>
  commitWrite(async transaction => {
    const ids = (await listRecords(transaction, { table })).map(
      record => record.id,
    );
    const index = ids.indexOf(id);
    const targetIndex = index + indexOffset;
    if (index === -1 || !(targetIndex in ids)) {
      return index;
    }
    [ids[index], ids[targetIndex]] = [ids[targetIndex], ids[index]];
    await saveRecordOrder(transaction, table, ids);
    return targetIndex;
  });
