import Card from '../../components/Card';
import FadeIn from '../../components/FadeIn';
import { createRange } from '../../utils/arrays';
import BoardArea from '../common/BoardArea';
import { calculateCellSize } from '../common/calculateCellSize';
import CellGrid from '../common/CellGrid';
import PatternCell from './PatternCell';

// Five minimum targets with their gaps, which is the smallest phone's width.
const MIN_BOARD_SIZE = 296;
// The card's padding and its border in high contrast, on both sides.
const CARD_INSET = 28;

const PatternBoard = ({
  turn: { gridSize, filledIndexes },
  phase,
  answer,
  onInput,
}) => {
  const hasCard = gridSize < 5;
  const gap = hasCard ? 10 : 4;

  const renderBoard = ({ width, height }) => {
    const cellSize = calculateCellSize(
      Math.min(width, height) - (hasCard ? CARD_INSET : 0),
      gridSize,
      gap,
    );
    const grid = (
      <FadeIn key={phase}>
        <CellGrid columnCount={gridSize} cellSize={cellSize} gap={gap}>
          {createRange(gridSize ** 2).map(index => (
            <PatternCell
              key={index}
              index={index}
              gridSize={gridSize}
              size={cellSize}
              phase={phase}
              isInPattern={filledIndexes.includes(index)}
              isChosen={answer.includes(index)}
              onPress={onInput}
            />
          ))}
        </CellGrid>
      </FadeIn>
    );
    return hasCard ? <Card className="p-3">{grid}</Card> : grid;
  };

  return <BoardArea minHeight={MIN_BOARD_SIZE}>{renderBoard}</BoardArea>;
};

export default PatternBoard;
