// The rules that the span games share. A turn is one round, which shows
// `turn.items` and earns one mark, only if the whole answer is correct.

/** Counts the items of `answer` that are at their index in `items`. */
export const countInPosition = (items, answer) =>
  items.filter((item, index) => item === answer[index]).length;

/** Counts the `items` that `answer` contains. */
export const countSelected = (items, answer) =>
  items.filter(item => answer.includes(item)).length;

const createSpanRules = countCorrectItems => ({
  emptyAnswer: [],
  getSpan: ({ items }) => items.length,
  markTurn: ({ items }, answer) => [
    countCorrectItems(items, answer) === items.length,
  ],
});

/** The player repeats the items in order. */
export const SEQUENCE_RULES = createSpanRules(countInPosition);

/** The player selects the items in any order. `emptyHint` answers an empty submit. */
export const createSelectionRules = emptyHint => ({
  ...createSpanRules(countSelected),
  applyInput: (turn, answer, item) =>
    answer.includes(item)
      ? answer.filter(selectedItem => selectedItem !== item)
      : [...answer, item],
  findInputHint: ({ items }, answer, item) =>
    answer.length === items.length && !answer.includes(item)
      ? 'To change one, tap it again.'
      : null,
  submitButton: { label: 'Done' },
  findSubmitHint: (turn, answer) => (answer.length === 0 ? emptyHint : null),
});
