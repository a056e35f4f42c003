import CellGrid from '../common/CellGrid';
import MiniatureChip from '../common/MiniatureChip';

const WordRecallMiniature = () => (
  <CellGrid columnCount={2} cellSize={120} gap={8}>
    <MiniatureChip text="Garden" isSelected />
    <MiniatureChip text="Pencil" />
    <MiniatureChip text="River" />
    <MiniatureChip text="Kettle" isSelected />
  </CellGrid>
);

export default WordRecallMiniature;
