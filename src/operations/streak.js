import { listPlayedDates } from '../database/gameResults';
import { calculateStreak } from '../domain/streak';

export const loadStreak = async (transaction, currentDate) =>
  calculateStreak(await listPlayedDates(transaction), currentDate);
