import {
  deleteDoseTick,
  deleteRoutineTick,
  insertDoseTick,
  insertRoutineTick,
} from '../database/ticks';
import { getLocalDate, getTimestamp } from '../utils/dates';
import { commitWrite } from './commitWrite';

const createTickOperation = (insertTick, deleteTick) => (target, isTicked) =>
  commitWrite(async transaction => {
    const tick = { ...target, date: getLocalDate(), tickedAt: getTimestamp() };
    await deleteTick(transaction, tick);
    if (isTicked) {
      await insertTick(transaction, tick);
    }
  });

/** Sets today's tick. Takes `{ itemId }` and `isTicked`. */
export const setRoutineTick = createTickOperation(
  insertRoutineTick,
  deleteRoutineTick,
);

/** Sets today's tick. Takes `{ medicationId, doseTime }` and `isTicked`. */
export const setDoseTick = createTickOperation(insertDoseTick, deleteDoseTick);
