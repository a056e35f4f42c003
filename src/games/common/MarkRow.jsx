import { useAppearance } from '../../context/AppearanceContext';
import { useEntranceProgress } from '../../hooks/useEntranceProgress';
import { calculateCellSize } from './calculateCellSize';
import CellGrid from './CellGrid';
import Mark from './Mark';

const FILL_DURATION_MS = 1200;
const MAX_ROW_LENGTH = 10;
const LARGE_SIZE = 36;
const SMALL_SIZE = 28;
const GAP = 7;
const SIDE_MARGIN = 20;

/**
 * A decorative circle for each boolean of `marks`, in rows of equal length. The
 * true ones fill in one by one.
 */
const MarkRow = ({ marks, color, markColor }) => {
  const { contentWidth } = useAppearance();
  const progress = useEntranceProgress(FILL_DURATION_MS);
  const rowCount = Math.ceil(marks.length / MAX_ROW_LENGTH);
  const columnCount = Math.ceil(marks.length / rowCount);
  const size = Math.min(
    rowCount === 1 ? LARGE_SIZE : SMALL_SIZE,
    calculateCellSize(contentWidth - 2 * SIDE_MARGIN, columnCount, GAP),
  );

  return (
    <CellGrid columnCount={columnCount} cellSize={size} gap={GAP}>
      {marks.map((isFilled, index) => (
        <Mark
          key={index}
          isFilled={isFilled}
          size={size}
          color={color}
          markColor={markColor}
          progress={progress}
          index={index}
          count={marks.length}
        />
      ))}
    </CellGrid>
  );
};

export default MarkRow;
