import {
  MAX_DOMAIN_SCORE,
  NOT_PLAYED_LABEL,
  WINDOW_DAY_COUNT,
} from '../../constants/progress';
import { formatLocalDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

/** Returns "December 10". A date within the window needs no year. */
export const formatWindowDate = localDate =>
  formatLocalDate(localDate, 'MMMM d');

export const describeScore = score =>
  score === null ? NOT_PLAYED_LABEL : `${score} out of ${MAX_DOMAIN_SCORE}`;

/** Returns the text equivalent of the chart. */
export const describeDailyScores = dailyScores =>
  [
    'Chart of your score on each day you played.',
    ...dailyScores.map(
      ({ date, score }) => `${score} on ${formatWindowDate(date)}.`,
    ),
  ].join(' ');

export const describePlayCount = ({ playCount, lastPlayedDate }) => {
  if (playCount > 0) {
    return `Played ${formatCount(playCount, 'time')}`;
  }
  return lastPlayedDate
    ? `Not played in the last ${WINDOW_DAY_COUNT} days`
    : NOT_PLAYED_LABEL;
};
