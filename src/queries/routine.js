import { hasScheduledMedication } from '../database/medications';
import { listRoutineItems } from '../database/routineItems';
import { listUnusedSuggestions } from '../domain/routine';

/** `isNewRoutine` holds through the day on which the first of `items` was added. */
export const loadRoutine = async (transaction, { currentDate }) => {
  const items = await listRoutineItems(transaction, { date: currentDate });
  const hasDoses = await hasScheduledMedication(transaction);
  return {
    date: currentDate,
    items,
    suggestions: listUnusedSuggestions(items, hasDoses),
    isNewRoutine: items.every(item => item.createdDate >= currentDate),
  };
};
