import { createRange } from '../../utils/arrays';
import CellGrid from '../common/CellGrid';
import PatternSquare from './PatternSquare';

const CELL_SIZE = 36;
const FILLED_INDEXES = [1, 3, 8];

const PatternMiniature = () => (
  <CellGrid columnCount={3} cellSize={CELL_SIZE} gap={4}>
    {createRange(9).map(index => (
      <PatternSquare
        key={index}
        size={CELL_SIZE}
        isFilled={FILLED_INDEXES.includes(index)}
      />
    ))}
  </CellGrid>
);

export default PatternMiniature;
