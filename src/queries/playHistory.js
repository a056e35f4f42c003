import { listPlayedDates } from '../database/gameResults';
import { calculateStreak } from '../domain/streak';

export const loadPlayHistory = async (transaction, { currentDate }) => {
  const playedDates = await listPlayedDates(transaction);
  return {
    streak: calculateStreak(playedDates, currentDate),
    playedDayCount: playedDates.length,
  };
};
