import { findUpcomingDayName, formatMonthDay } from '../utils/dates';
import { listNextDates } from './schedule';

/** Returns "Next: today, then Monday". */
export const formatNextDates = (schedule, currentDate) => {
  const [firstDay, secondDay] = listNextDates(schedule, currentDate, 2).map(
    date =>
      findUpcomingDayName(date, currentDate) ??
      formatMonthDay(date, currentDate),
  );
  if (!firstDay) {
    return 'No days are left';
  }
  return secondDay
    ? `Next: ${firstDay}, then ${secondDay}`
    : `Only ${firstDay}`;
};
