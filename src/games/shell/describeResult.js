import { SPAN_NOUNS_BY_GAME_ID } from '../../constants/games';
import { countMarks, formatScore } from '../../domain/scoring';
import { formatCount } from '../../utils/text';

/** Returns the lines of the result card. `note` and `bestText` are optional. */
export const describeResult = (game, marks, bestSpan) => {
  const score = countMarks(marks);
  const hasCorrectMark = score.correctCount > 0;
  return {
    title: hasCorrectMark ? `You found ${formatScore(score)}` : 'You finished',
    detail: hasCorrectMark ? game.resultUnit : 'Thank you for playing.',
    note: game.getResultNote?.(score),
    bestText:
      bestSpan &&
      `Your best yet: ${formatCount(bestSpan, SPAN_NOUNS_BY_GAME_ID[game.id].item).replace(' ', '\u00A0')}`,
  };
};
