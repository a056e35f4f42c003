import { formatLocalDate } from '../../utils/dates';

/** Returns "December 10". A date within the window needs no year. */
export const formatWindowDate = localDate =>
  formatLocalDate(localDate, 'MMMM d');

/** Returns the text equivalent of the chart. */
export const describeDailyScores = dailyScores =>
  [
    'Chart of your score on each day you played.',
    ...dailyScores.map(
      ({ date, score }) => `${score} on ${formatWindowDate(date)}.`,
    ),
  ].join(' ');
