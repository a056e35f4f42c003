import { memo } from 'react';
import { joinLabelParts } from '../../utils/text';
import BoardCell from '../common/BoardCell';
import CheckBadge from '../common/CheckBadge';
import PatternSquare from './PatternSquare';
import { describeCell } from './rules';

const PatternCell = ({
  index,
  gridSize,
  size,
  phase,
  isInPattern,
  isChosen,
  onPress,
}) => {
  const isAnswering = phase === 'answering';
  const isFilled = isAnswering ? isChosen : isInPattern && phase !== 'ready';
  const isMarked = phase === 'feedback' && isChosen;

  return (
    <BoardCell
      label={joinLabelParts(
        describeCell(index, gridSize),
        isFilled ? 'filled' : 'empty',
        isMarked && 'your answer',
      )}
      isInteractive={isAnswering}
      onPress={() => onPress(index)}
    >
      <PatternSquare
        size={size}
        isFilled={isFilled}
        hasDot={isMarked && !isInPattern}
      />
      {isMarked && isInPattern && <CheckBadge />}
    </BoardCell>
  );
};

export default memo(PatternCell);
