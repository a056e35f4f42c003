import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { calculateCellSize } from '../common/calculateCellSize';
import CellGrid from '../common/CellGrid';
import ColorChip from './ColorChip';
import ColorSlot from './ColorSlot';

const GAP = 8;
const MAX_CHIP_SIZE = 56;
const MIN_COLUMN_WIDTH = 44;

/**
 * A slot for each color of `sequence`, which replaces them once `isRevealed`.
 * Both layers stay mounted, so the last tap changes only their opacity.
 */
const SequenceStrip = ({ sequence, answer, filledCount, isRevealed }) => {
  const { contentWidth, isShortScreen } = useAppearance();
  const height = isShortScreen ? 72 : 92;
  const rowCount = Math.ceil(
    (sequence.length * MIN_COLUMN_WIDTH) / contentWidth,
  );
  const columnCount = Math.ceil(sequence.length / rowCount);
  const cellSize = Math.min(
    MAX_CHIP_SIZE,
    calculateCellSize(contentWidth, columnCount, GAP),
    calculateCellSize(height, rowCount, GAP),
  );

  const renderLayer = (isVisible, renderCell) => (
    <View
      className={`absolute inset-0 justify-center ${isVisible ? '' : 'opacity-0'}`}
    >
      <CellGrid columnCount={columnCount} cellSize={cellSize} gap={GAP}>
        {sequence.map(renderCell)}
      </CellGrid>
    </View>
  );

  return (
    <View aria-hidden style={{ height }}>
      {renderLayer(!isRevealed, (_, index) => (
        <ColorSlot key={index} size={cellSize} isFilled={index < filledCount} />
      ))}
      {renderLayer(isRevealed, (colorName, index) => (
        <ColorChip
          key={index}
          size={cellSize}
          colorName={colorName}
          isCorrect={answer[index] === colorName}
        />
      ))}
    </View>
  );
};

export default SequenceStrip;
