import { listMedications } from '../database/medications';
import {
  deactivateRoutineItem,
  findRoutineStartDate,
  listRoutineItems,
  saveRoutineItemRow,
  saveRoutineOrder,
} from '../database/routineItems';
import { listDoseTicks } from '../database/ticks';
import { listDailyDoses } from '../domain/doses';
import {
  findDuplicateDoseItem,
  listUnusedSuggestions,
} from '../domain/routine';
import { getLocalDate } from '../utils/dates';
import { commitWrite } from './commitWrite';

/** Loads everything that the user ticks off on `currentDate`. */
export const loadChecklist = async (transaction, currentDate) => {
  const doses = listDailyDoses(
    await listMedications(transaction),
    await listDoseTicks(transaction, currentDate),
  );
  const items = await listRoutineItems(transaction, currentDate);
  const startDate = await findRoutineStartDate(transaction);
  const hasDoses = doses.length > 0;

  return {
    doses,
    items,
    suggestions: listUnusedSuggestions(items, hasDoses),
    isNewRoutine: items.length === 0 || startDate >= currentDate,
    duplicateItem: findDuplicateDoseItem(items, hasDoses),
  };
};

export const saveRoutineItem = item =>
  commitWrite(transaction =>
    saveRoutineItemRow(transaction, { createdDate: getLocalDate(), ...item }),
  );

export const removeRoutineItem = id =>
  commitWrite(transaction => deactivateRoutineItem(transaction, id));

export const reorderRoutine = orderedIds =>
  commitWrite(transaction => saveRoutineOrder(transaction, orderedIds));
