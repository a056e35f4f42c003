import { listRecords, saveRecordRow } from '../database/records';
import { deleteRoutineTick, insertRoutineTick } from '../database/routineTicks';
import { getLocalDate, getTimestamp } from '../utils/dates';
import { commitWrite } from './commitWrite';

/** Adds nothing if a repeated press has already filled the suggestion's category. */
export const addRoutineSuggestion = suggestion =>
  commitWrite(async transaction => {
    const items = await listRecords(transaction, { table: 'routineItems' });
    if (!items.some(item => item.category === suggestion.category)) {
      await saveRecordRow(transaction, 'routineItems', suggestion);
    }
  });

export const setRoutineTick = ({ itemId }, isTicked) =>
  commitWrite(async transaction => {
    const tick = { itemId, date: getLocalDate(), tickedAt: getTimestamp() };
    await deleteRoutineTick(transaction, tick);
    if (isTicked) {
      await insertRoutineTick(transaction, tick);
    }
  });
