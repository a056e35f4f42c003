import { formatScore, isAllCorrect } from '../../domain/scoring';

const getMissTitle = score =>
  score.correctCount === 0 ? 'Good try' : `You found ${formatScore(score)}`;

/** `solution` describes the correct answer for a screen reader. */
export const createFeedbackPrompt = (score, missDetail, solution) =>
  isAllCorrect(score)
    ? { title: "That's right", detail: 'Nicely done.' }
    : {
        title: getMissTitle(score),
        detail: missDetail,
        announcement: solution,
      };

/** The prompt of a phase in which the user picks up to `maxCount` items. */
export const createSelectionPrompt = (title, selection, maxCount) => {
  const countText = `${selection.length} of ${maxCount} chosen`;
  const detail =
    selection.length < maxCount ? countText : `${countText}. Tap Done.`;
  return { title, detail, announcement: detail };
};
