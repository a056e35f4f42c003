import { createRange } from '../../utils/arrays';
import { sampleItems } from '../../utils/random';
import { createSelectionRules } from '../span/rules';

// Indexed by level - 1.
const GRID_SIZES = [3, 3, 3, 4, 4, 4, 5, 5, 5, 5];
const FILLED_COUNTS = [2, 3, 4, 4, 5, 6, 6, 7, 8, 9];
const ROUND_COUNTS = [8, 7, 7, 7, 6, 5, 5, 5, 4, 4];

const BASE_DURATION_MS = 3000;
const CELL_DURATION_MS = 1000;

/** A turn's `items` are the indexes of the filled cells, in reading order. */
const createTurns = ({ level, random }) => {
  const gridSize = GRID_SIZES[level - 1];
  return createRange(ROUND_COUNTS[level - 1]).map(roundIndex => ({
    roundIndex,
    gridSize,
    items: sampleItems(
      createRange(gridSize ** 2),
      FILLED_COUNTS[level - 1],
      random,
    ).sort((first, second) => first - second),
  }));
};

const getShowingPlan = ({ items }) => ({
  stepCount: 1,
  stepDurationMs: BASE_DURATION_MS + CELL_DURATION_MS * items.length,
});

export default {
  ...createSelectionRules('First tap the squares.'),
  createTurns,
  getShowingPlan,
};
