import { formatScore } from '../../domain/scoring';
import { formatCount } from '../../utils/text';

export const createLeadInPrompt = ({ items }, itemNoun) => ({
  title: `You will see ${formatCount(items.length, itemNoun)}`,
  detail: 'Get ready.',
});

export const createSelectionPrompt = (title, { items }, answer) => {
  const countText = `${answer.length} of ${items.length} chosen`;
  const detail =
    answer.length < items.length ? countText : `${countText}. Tap Done.`;
  return { title, detail, announcement: detail };
};

/** `solution` describes the correct answer for a screen reader. */
export const createFeedbackPrompt = (
  { items },
  { correctCount, missDetail, solution },
) => {
  const totalCount = items.length;
  if (correctCount === totalCount) {
    return { title: "That's right", detail: 'You remembered every one.' };
  }
  return {
    title:
      correctCount === 0
        ? 'Good try'
        : `You found ${formatScore({ correctCount, totalCount })}`,
    detail: missDetail,
    announcement: solution,
  };
};
