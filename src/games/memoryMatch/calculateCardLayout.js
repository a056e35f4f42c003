import { MIN_TARGET_SIZE } from '../../constants/theme';
import { calculateCellSize } from '../common/calculateCellSize';

const COLUMN_COUNTS = [2, 3, 4];
const MAX_ROW_COUNT = 4;
const GAP = 10;
const SMALL_GAP = 6;
const SMALL_BOARD_HEIGHT = 360;

// A card's height over its width.
const MIN_ASPECT_RATIO = 1.1;
const MAX_ASPECT_RATIO = 1.4;

export const MIN_BOARD_HEIGHT =
  MAX_ROW_COUNT * (MIN_TARGET_SIZE + SMALL_GAP) - SMALL_GAP;

/** Returns the `{ columnCount, gap, cardWidth, cardHeight }` with the widest cards. */
export const calculateCardLayout = (cardCount, { width, height }) => {
  const gap = height < SMALL_BOARD_HEIGHT ? SMALL_GAP : GAP;
  const layouts = COLUMN_COUNTS.map(columnCount => {
    const cellWidth = calculateCellSize(width, columnCount, gap);
    const cellHeight = calculateCellSize(
      height,
      Math.ceil(cardCount / columnCount),
      gap,
    );
    const preferredWidth = Math.floor(cellHeight / MIN_ASPECT_RATIO);
    return {
      columnCount,
      gap,
      cardWidth: Math.min(cellWidth, Math.max(preferredWidth, MIN_TARGET_SIZE)),
      cardHeight: Math.min(
        cellHeight,
        Math.floor(cellWidth * MAX_ASPECT_RATIO),
      ),
    };
  });
  return layouts.sort(
    (first, second) =>
      second.cardWidth - first.cardWidth ||
      second.cardHeight - first.cardHeight,
  )[0];
};
