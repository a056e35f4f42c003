import { scoreSelection } from '../../domain/scoring';
import { createRange } from '../../utils/arrays';
import { sampleItems } from '../../utils/random';
import { toggleSelection } from '../common/answers';

// Indexed by level - 1.
const GRID_SIZES = [3, 3, 3, 4, 4, 4, 5, 5, 5, 5];
const FILLED_COUNTS = [2, 3, 4, 4, 5, 6, 6, 7, 8, 9];
const ROUND_COUNTS = [8, 7, 6, 6, 5, 5, 5, 4, 4, 4];

const BASE_DURATION_MS = 3000;
const CELL_DURATION_MS = 1000;

export const createTurns = ({ level, random }) => {
  const gridSize = GRID_SIZES[level - 1];
  return createRange(ROUND_COUNTS[level - 1]).map(roundIndex => ({
    roundIndex,
    gridSize,
    filledIndexes: sampleItems(
      createRange(gridSize ** 2),
      FILLED_COUNTS[level - 1],
      random,
    ).sort((first, second) => first - second),
  }));
};

export const getShowingPlan = ({ filledIndexes }) => ({
  stepCount: 1,
  stepDurationMs: BASE_DURATION_MS + CELL_DURATION_MS * filledIndexes.length,
});

export const applyInput = ({ filledIndexes }, answer, cellIndex) =>
  toggleSelection(answer, cellIndex, filledIndexes.length);

export const scoreTurn = ({ filledIndexes }, answer) =>
  scoreSelection(filledIndexes, answer);

export const describeCell = (cellIndex, gridSize) =>
  `Row ${Math.floor(cellIndex / gridSize) + 1}, column ${(cellIndex % gridSize) + 1}`;
