import { addLocalDays } from '../utils/dates';

/**
 * Counts consecutive played days back from the latest of tomorrow, today and
 * yesterday. A played date can be tomorrow after the user travels west.
 */
export const calculateStreak = (playedDates, currentDate) => {
  const playedDateSet = new Set(playedDates);
  let date = [1, 0, -1]
    .map(dayOffset => addLocalDays(currentDate, dayOffset))
    .find(candidate => playedDateSet.has(candidate));
  let dayCount = 0;
  while (playedDateSet.has(date)) {
    dayCount++;
    date = addLocalDays(date, -1);
  }
  return dayCount;
};

export const formatStreak = dayCount =>
  dayCount === 1 ? '1 day' : `${dayCount} days in a row`;
