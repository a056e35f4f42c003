import { listTicksByDoseDate } from '../database/doseTicks';
import { deleteRow, insertRow } from '../database/rows';
import { getDoseKey } from '../domain/doses/ticks';
import { commitWrite } from './commitWrite';

/** Stores `tick`, a value of `createTick`, unless its dose already has one. */
export const addDoseTick = tick =>
  commitWrite(async transaction => {
    const storedTicks = await listTicksByDoseDate(transaction, {
      date: tick.date,
    });
    if (!storedTicks.map(getDoseKey).includes(getDoseKey(tick))) {
      await insertRow(transaction, 'doseTicks', tick);
    }
  });

export const removeDoseTick = id =>
  commitWrite(transaction => deleteRow(transaction, 'doseTicks', id));
