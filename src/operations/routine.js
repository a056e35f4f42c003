import { listRecords, saveRecordRow } from '../database/records';
import { deleteRoutineTick } from '../database/routineTicks';
import { insertRow } from '../database/rows';
import { findMatchingItem } from '../domain/routine';
import { getTimestamp } from '../utils/dates';
import { commitWrite } from './commitWrite';

/** Resolves the item's id. A repeated press finds the item and adds no second one. */
export const addRoutineSuggestion = suggestion =>
  commitWrite(async transaction => {
    const items = await listRecords(transaction, { table: 'routineItems' });
    return (
      findMatchingItem(items, suggestion)?.id ??
      saveRecordRow(transaction, 'routineItems', suggestion)
    );
  });

export const setRoutineTick = ({ itemId, date }, isTicked) =>
  commitWrite(async transaction => {
    await deleteRoutineTick(transaction, { itemId, date });
    if (isTicked) {
      await insertRow(transaction, 'routineTicks', {
        itemId,
        date,
        tickedAt: getTimestamp(),
      });
    }
  });
