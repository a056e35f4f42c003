/** Returns the feedback prompt of a question. `detail` names the record. */
export const createFeedbackPrompt = ({ turn, marks: [isCorrect] }, detail) => ({
  title: isCorrect ? "That's right" : 'Here is the answer',
  detail,
  announcement: turn.correctChoice,
});
