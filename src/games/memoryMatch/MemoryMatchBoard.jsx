import { useCallback } from 'react';
import { useDisplayTimeout } from '../../hooks/useDisplayTimeout';
import BoardArea from '../common/BoardArea';
import { calculateCellSize } from '../common/calculateCellSize';
import CellGrid from '../common/CellGrid';
import MemoryCard from './MemoryCard';
import { HIDE_MISMATCH } from './rules';

const MISMATCH_DURATION_MS = 2000;
const GAP = 10;

/** Returns the `{ columnCount, cellSize }` that gives the largest cards. */
const calculateLayout = (cardCount, { width, height }) =>
  [2, 3, 4]
    .map(columnCount => ({
      columnCount,
      cellSize: Math.min(
        calculateCellSize(width, columnCount, GAP),
        calculateCellSize(height, Math.ceil(cardCount / columnCount), GAP),
      ),
    }))
    // A last row with a single card looks like a mistake.
    .filter(({ columnCount }) => cardCount % columnCount !== 1)
    .sort((first, second) => second.cellSize - first.cellSize)[0];

const MemoryMatchBoard = ({
  turn: { cards },
  answer: { openIndexes, matchedIndexes },
  onInput,
}) => {
  const hideMismatch = useCallback(() => onInput(HIDE_MISMATCH), [onInput]);

  useDisplayTimeout(
    hideMismatch,
    openIndexes.length === 2 ? MISMATCH_DURATION_MS : null,
  );

  const renderCards = layout => (
    <CellGrid {...layout} gap={GAP}>
      {cards.map((card, index) => (
        <MemoryCard
          key={index}
          card={card}
          index={index}
          size={layout.cellSize}
          isOpen={openIndexes.includes(index)}
          isMatched={matchedIndexes.includes(index)}
          onPress={onInput}
        />
      ))}
    </CellGrid>
  );

  return (
    <BoardArea minHeight={260}>
      {area => renderCards(calculateLayout(cards.length, area))}
    </BoardArea>
  );
};

export default MemoryMatchBoard;
