import { listMedications } from '../database/medications';
import {
  findRoutineStartDate,
  listRoutineItems,
} from '../database/routineItems';
import { listUnusedSuggestions } from '../domain/routine';

export const loadRoutine = async (transaction, { currentDate }) => {
  const medications = await listMedications(transaction);
  const items = await listRoutineItems(transaction, { date: currentDate });
  const startDate = await findRoutineStartDate(transaction);
  const hasDoses = medications.some(
    medication => medication.frequency !== null,
  );
  return {
    items,
    suggestions: listUnusedSuggestions(items, hasDoses),
    isNewRoutine: items.length === 0 || startDate >= currentDate,
  };
};
