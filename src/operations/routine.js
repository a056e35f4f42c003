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

/** Adds nothing if a repeated press has already filled the suggestion's category. */
export const addRoutineSuggestion = suggestion =>
  commitWrite(async transaction => {
    const createdDate = getLocalDate();
    const items = await listRoutineItems(transaction, createdDate);
    if (!items.some(item => item.category === suggestion.category)) {
      await saveRoutineItemRow(transaction, { ...suggestion, createdDate });
    }
  });

export const removeRoutineItem = id =>
  commitWrite(transaction => deactivateRoutineItem(transaction, id));

export const reorderRoutine = orderedIds =>
  commitWrite(transaction => saveRoutineOrder(transaction, orderedIds));
