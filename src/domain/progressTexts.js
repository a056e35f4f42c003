// The sentences that Progress and the PDF summary share.
import { SPAN_NOUNS_BY_GAME_ID } from '../constants/games';
import {
  MAX_DOMAIN_SCORE,
  NOT_PLAYED_LABEL,
  WINDOW_DAY_COUNT,
} from '../constants/progress';
import { formatCount } from '../utils/text';

const formatUnplayedGames = games =>
  games.some(game => game.lastPlayedDate !== null)
    ? `${NOT_PLAYED_LABEL} in the last ${WINDOW_DAY_COUNT} days`
    : NOT_PLAYED_LABEL;

export const formatDomainScore = ({ score, games }) =>
  score === null
    ? formatUnplayedGames(games)
    : `${score} out of ${MAX_DOMAIN_SCORE}`;

export const formatPlayCount = game =>
  game.playCount > 0
    ? `Played ${formatCount(game.playCount, 'time')}`
    : formatUnplayedGames([game]);

/** Returns "Longest sequence: 6 numbers. The 30 days before: 5.", or `null` without a span to report. */
export const formatLongestSpan = ({
  gameId,
  playCount,
  longestSpan,
  previousLongestSpan,
}) => {
  if (playCount === 0 || (longestSpan === 0 && previousLongestSpan === 0)) {
    return null;
  }
  const { group, item } = SPAN_NOUNS_BY_GAME_ID[gameId];
  const spanText =
    longestSpan > 0 ? formatCount(longestSpan, item) : 'none yet';
  const previousText =
    previousLongestSpan > 0
      ? ` The ${WINDOW_DAY_COUNT} days before: ${previousLongestSpan}.`
      : '';
  return `Longest ${group}: ${spanText}.${previousText}`;
};
