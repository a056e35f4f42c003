import { useAppearance } from '../../context/AppearanceContext';
import { useDisplayTimeout } from '../../hooks/useDisplayTimeout';
import BoardArea from '../common/BoardArea';
import CellGrid from '../common/CellGrid';
import { calculateCardLayout, MIN_BOARD_HEIGHT } from './calculateCardLayout';
import MemoryCard from './MemoryCard';
import { HIDE_MISMATCH } from './rules';

const MISMATCH_DURATION_MS = 2000;

const MemoryMatchBoard = ({
  turn: { cards },
  turnIndex,
  answer: { openIndexes, matchedNames },
  onInput,
}) => {
  const { isScreenReaderEnabled } = useAppearance();
  // With a screen reader a mismatch stays open until the next press.
  const hasTimeout = openIndexes.length === 2 && !isScreenReaderEnabled;

  useDisplayTimeout(
    () => onInput(HIDE_MISMATCH),
    hasTimeout ? MISMATCH_DURATION_MS : null,
  );

  const renderCards = ({ columnCount, gap, cardWidth, cardHeight }) => (
    // The key starts a deal face down. Flipping back would show its pictures.
    <CellGrid
      key={turnIndex}
      columnCount={columnCount}
      cellSize={cardWidth}
      gap={gap}
    >
      {cards.map((name, index) => (
        <MemoryCard
          key={index}
          name={name}
          index={index}
          width={cardWidth}
          height={cardHeight}
          isOpen={openIndexes.includes(index)}
          isMatched={matchedNames.includes(name)}
          onPress={onInput}
        />
      ))}
    </CellGrid>
  );

  return (
    <BoardArea minHeight={MIN_BOARD_HEIGHT}>
      {area => renderCards(calculateCardLayout(cards.length, area))}
    </BoardArea>
  );
};

export default MemoryMatchBoard;
