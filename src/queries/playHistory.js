import {
  countConsecutiveDatesBefore,
  summarizePlayedDates,
} from '../database/playedDates';
import { calculateStreak } from '../domain/streak';
import { addLocalDays } from '../utils/dates';

// Only this many past dates reach JavaScript. SQLite counts a longer streak.
const LOADED_DAY_COUNT = 30;

/** Resolves the `streak` and the `playedDayCount` that the garden grows from. */
export const loadPlayHistory = async (transaction, { currentDate }) => {
  const startDate = addLocalDays(currentDate, -LOADED_DAY_COUNT);
  const { playedDayCount, playedDates } = await summarizePlayedDates(
    transaction,
    { startDate, endDate: addLocalDays(currentDate, 1) },
  );
  const loadedStreak = calculateStreak(playedDates, currentDate);
  const reachesStartDate =
    loadedStreak === playedDates.length && playedDates.includes(startDate);
  const earlierDayCount = reachesStartDate
    ? await countConsecutiveDatesBefore(transaction, startDate)
    : 0;

  return { streak: loadedStreak + earlierDayCount, playedDayCount };
};
