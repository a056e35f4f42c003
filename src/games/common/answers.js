/** The rules of a game in which the first tap is the answer. */
export const SINGLE_CHOICE_ANSWER = {
  emptyAnswer: null,
  applyInput: (turn, answer, choice) => choice,
  isAnswerComplete: () => true,
};
