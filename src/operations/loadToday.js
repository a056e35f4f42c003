import { loadStreak } from './streak';

/** Loads all of Today at once, so that its sections appear together. */
export const loadToday = async (transaction, currentDate) => ({
  streak: await loadStreak(transaction, currentDate),
});
