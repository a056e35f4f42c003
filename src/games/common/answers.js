/** Adds or removes `item`. A full selection of `maxCount` accepts no more. */
export const toggleSelection = (selection, item, maxCount) => {
  if (selection.includes(item)) {
    return selection.filter(selectedItem => selectedItem !== item);
  }
  return selection.length < maxCount ? [...selection, item] : selection;
};

/** The definition fields of a game in which the first tap is the answer. */
export const SINGLE_CHOICE_ANSWER = {
  emptyAnswer: null,
  applyInput: (turn, answer, choice) => choice,
  isAnswerComplete: () => true,
};
