/** Returns the feedback prompt of a question. `detail` names the record. */
export const createFeedbackPrompt = (
  { turn, marks: [isCorrect] },
  { missTitle, detail },
) => ({
  title: isCorrect ? "That's right" : missTitle,
  detail,
  announcement: turn.correctChoice,
});
