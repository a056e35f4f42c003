const MS_PER_DAY = 24 * 60 * 60 * 1000;

// A date-only string parses as UTC, where every day has the same length.
const getDayNumber = localDate => Date.parse(localDate) / MS_PER_DAY;

/**
 * Counts consecutive played days back from the latest of tomorrow, today and
 * yesterday. A played date can be tomorrow after the user travels west.
 */
export const calculateStreak = (playedDates, currentDate) => {
  const playedDays = new Set(playedDates.map(getDayNumber));
  const today = getDayNumber(currentDate);
  const latestDay = [today + 1, today, today - 1].find(day =>
    playedDays.has(day),
  );
  if (latestDay === undefined) {
    return 0;
  }

  let dayCount = 0;
  while (playedDays.has(latestDay - dayCount)) {
    dayCount++;
  }
  return dayCount;
};

export const formatStreak = dayCount =>
  dayCount === 1 ? '1 day' : `${dayCount} days in a row`;
