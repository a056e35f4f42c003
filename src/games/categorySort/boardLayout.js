// A frame is `{ left, top, width, height }`, relative to the board.
import { createRange } from '../../utils/arrays';
import { calculateCellSize } from '../common/calculateCellSize';

const COLUMN_COUNT = 2;
const GAP = 8;
const MIN_BASKET_HEIGHT = 76;
const MAX_BASKET_HEIGHT = 170;
const MIN_CARD_HEIGHT = 76;
const MAX_CARD_HEIGHT = 300;
const PICTURE_CARD_WIDTH = 224;
const WIDE_CARD_WIDTH = 320;
const MAX_WIDE_CARD_HEIGHT = 190;
// The maximum sizes above apply up to this board width, and then grow with it.
const PHONE_BOARD_WIDTH = 390;

/** Below this height a card's picture is beside its name. */
export const MIN_UPRIGHT_CARD_HEIGHT = 150;

export const MIN_BOARD_HEIGHT = MIN_CARD_HEIGHT + 2 * (MIN_BASKET_HEIGHT + GAP);

const calculateSizeScale = board =>
  Math.max(1, board.width / PHONE_BOARD_WIDTH);

const calculateBasketFrames = (binCount, board) => {
  const rowCount = Math.ceil(binCount / COLUMN_COUNT);
  const width = calculateCellSize(board.width, COLUMN_COUNT, GAP);
  const height = Math.min(
    Math.max(Math.floor(board.height / (rowCount + 2)), MIN_BASKET_HEIGHT),
    MAX_BASKET_HEIGHT * calculateSizeScale(board),
  );
  return createRange(binCount).map(index => {
    const columnIndex = index % COLUMN_COUNT;
    const remainingRowCount = rowCount - Math.floor(index / COLUMN_COUNT);
    const isAloneInRow = columnIndex === 0 && index === binCount - 1;
    return {
      left: (board.width - width) * (isAloneInRow ? 0.5 : columnIndex),
      top: board.height - remainingRowCount * (height + GAP) + GAP,
      width,
      height,
    };
  });
};

/** Returns `{ cardFrame, basketFrames }`: the card centered above rows of two baskets. */
export const calculateBoardLayout = ({ binCount, hasPicture }, board) => {
  const basketFrames = calculateBasketFrames(binCount, board);
  const sizeScale = calculateSizeScale(board);
  const freeHeight = basketFrames[0].top - GAP;
  const isUpright = hasPicture && freeHeight >= MIN_UPRIGHT_CARD_HEIGHT;
  const width = Math.min(
    (isUpright ? PICTURE_CARD_WIDTH : WIDE_CARD_WIDTH) * sizeScale,
    board.width - GAP,
  );
  const height = Math.min(
    (isUpright ? MAX_CARD_HEIGHT : MAX_WIDE_CARD_HEIGHT) * sizeScale,
    freeHeight,
  );
  return {
    basketFrames,
    cardFrame: {
      left: (board.width - width) / 2,
      top: (freeHeight - height) / 2,
      width,
      height,
    },
  };
};

export const containsPoint = ({ left, top, width, height }, { x, y }) =>
  x >= left && x <= left + width && y >= top && y <= top + height;
