import { MIN_TARGET_SIZE } from '../../constants/theme';
import { calculateCellSize } from '../common/calculateCellSize';

const MIN_GAP = 4;
const MAX_GAP = 6;
export const FRAME_WIDTH = 18;

export const calculateMinQuiltSize = gridSize =>
  gridSize * (MIN_TARGET_SIZE + MIN_GAP) - MIN_GAP;

/** The gaps and the frame shrink before a cell falls below the minimum target. */
export const calculateQuiltLayout = (gridSize, quiltSize) => {
  const freeSize = quiltSize - calculateMinQuiltSize(gridSize);
  const padding = Math.min(FRAME_WIDTH, Math.floor(freeSize / 2));
  const extraGap = Math.floor((freeSize - 2 * padding) / (gridSize - 1));
  const gap = Math.min(MAX_GAP, MIN_GAP + extraGap);
  const cellSize = calculateCellSize(quiltSize - 2 * padding, gridSize, gap);
  return { padding, gap, cellSize };
};
