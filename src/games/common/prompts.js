import { formatScore, isAllCorrect } from '../../domain/scoring';

/** `solution` describes the correct answer for a screen reader. */
export const createFeedbackPrompt = (score, missDetail, solution) =>
  isAllCorrect(score)
    ? { title: "That's right", detail: 'Nicely done.' }
    : {
        title: `You found ${formatScore(score)}`,
        detail: missDetail,
        announcement: solution,
      };

/** The prompt of a phase in which the user picks up to `maxCount` items. */
export const createSelectionPrompt = (title, selection, maxCount) => {
  const countText = `${selection.length} of ${maxCount} chosen`;
  const detail =
    selection.length < maxCount
      ? countText
      : `${maxCount} chosen. Tap one to undo.`;
  return { title, detail, announcement: detail };
};
