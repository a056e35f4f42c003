import { sampleItems } from '../../utils/random';
import { createSelectionRules } from '../span/rules';
import { WORD_LISTS } from './wordLists';

// Indexed by level - 1.
const WORD_COUNTS = [3, 4, 4, 5, 6, 6, 7, 8, 9, 10];
const CHOICE_COUNTS = [6, 8, 10, 10, 12, 15, 15, 18, 18, 18];
const ROUND_COUNTS = [6, 5, 5, 5, 4, 4, 4, 3, 3, 3];

const WORD_DURATION_MS = 3000;

const createTurns = ({ level, random }) =>
  sampleItems(WORD_LISTS, ROUND_COUNTS[level - 1], random).map(
    ({ name, words }, roundIndex) => {
      const choices = sampleItems(words, CHOICE_COUNTS[level - 1], random);
      const items = sampleItems(choices, WORD_COUNTS[level - 1], random);
      return { roundIndex, listName: name, items, choices };
    },
  );

const getShowingPlan = ({ items }) => ({
  stepCount: items.length,
  stepDurationMs: WORD_DURATION_MS,
});

export default {
  ...createSelectionRules('First tap the words you saw.'),
  createTurns,
  getShowingPlan,
};
