import { listNextDates } from '../../../domain/schedule';
import {
  countDaysBetween,
  formatMonthDay,
  formatLocalDate,
} from '../../../utils/dates';

const formatDay = (date, currentDate) => {
  const dayCount = countDaysBetween(currentDate, date);
  if (dayCount >= 7) {
    return formatMonthDay(date, currentDate);
  }
  return ['today', 'tomorrow'][dayCount] ?? formatLocalDate(date, 'EEEE');
};

/** Returns "Next: today, then Monday". */
export const formatNextDates = (schedule, currentDate) => {
  const [firstDay, secondDay] = listNextDates(schedule, currentDate, 2).map(
    date => formatDay(date, currentDate),
  );
  if (!firstDay) {
    return 'No days are left';
  }
  return secondDay
    ? `Next: ${firstDay}, then ${secondDay}`
    : `Only ${firstDay}`;
};
