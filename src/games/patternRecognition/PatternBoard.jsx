import { View } from 'react-native';
import StarPatch from '../../../assets/images/boards/quilt-patch-1.svg';
import CrossPatch from '../../../assets/images/boards/quilt-patch-2.svg';
import FlowerPatch from '../../../assets/images/boards/quilt-patch-3.svg';
import DiamondPatch from '../../../assets/images/boards/quilt-patch-4.svg';
import { createRange } from '../../utils/arrays';
import BoardArea from '../common/BoardArea';
import CellGrid from '../common/CellGrid';
import PatternCell from './PatternCell';
import {
  calculateMinQuiltSize,
  calculateQuiltLayout,
  FRAME_WIDTH,
} from './quiltLayout';

const PATCHES = [StarPatch, CrossPatch, FlowerPatch, DiamondPatch];

const PatternBoard = ({
  turn: { roundIndex, gridSize, items },
  phase,
  answer,
  isDisabled,
  onInput,
}) => {
  const isPatternVisible = phase === 'showing' || phase === 'feedback';
  const filledIndexes = isPatternVisible ? items : answer;

  const renderQuilt = ({ width, height }) => {
    const { padding, gap, cellSize } = calculateQuiltLayout(
      gridSize,
      Math.min(width, height),
    );
    return (
      <View className="bg-piece" style={{ padding, borderRadius: padding + 4 }}>
        {padding === FRAME_WIDTH && (
          <View className="absolute inset-2 rounded-2xl border-2 border-dashed border-piece-outline" />
        )}
        <CellGrid columnCount={gridSize} cellSize={cellSize} gap={gap}>
          {createRange(gridSize ** 2).map(index => (
            <PatternCell
              key={index}
              index={index}
              gridSize={gridSize}
              size={cellSize}
              patch={PATCHES[roundIndex % PATCHES.length]}
              isFilled={filledIndexes.includes(index)}
              isMarked={phase === 'feedback' && answer.includes(index)}
              disabled={isDisabled}
              onPress={onInput}
            />
          ))}
        </CellGrid>
      </View>
    );
  };

  return (
    <BoardArea minHeight={calculateMinQuiltSize(gridSize)}>
      {renderQuilt}
    </BoardArea>
  );
};

export default PatternBoard;
