import { PLANTS } from '../../constants/plants';
import { calculateGarden, listBloomCounts } from '../../domain/garden';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useHasPainted } from '../../hooks/useHasPainted';
import { splitIntoChunks } from '../../utils/arrays';
import GardenShelf from './GardenShelf';
import NextBloomCard from './NextBloomCard';

// The width of "hydrangeas", the longest label, with its spacing.
const MIN_COLUMN_WIDTH = 104;
const FIRST_SCREEN_SHELF_COUNT = 3;

const listBlooms = playedDayCount =>
  listBloomCounts(playedDayCount).map(({ kind, count }) => ({
    kind,
    label:
      count === 1 ? PLANTS[kind].name : `${count} ${PLANTS[kind].pluralName}`,
  }));

/** A plant of each kind that has bloomed, the growing one, and the card about it. */
const GardenShelves = ({ playedDayCount }) => {
  const hasPainted = useHasPainted();
  const maxColumnCount = useColumnCount(MIN_COLUMN_WIDTH, 4);
  const { growingPlant } = calculateGarden(playedDayCount);
  const plants = [
    ...listBlooms(playedDayCount),
    {
      ...growingPlant,
      label: growingPlant.stage === 0 ? 'Just planted' : 'Growing',
    },
  ];
  // Four plants fill two shelves evenly.
  const shelfCount = Math.ceil(plants.length / maxColumnCount);
  const columnCount = Math.ceil(plants.length / shelfCount);
  const shelves = splitIntoChunks(plants, columnCount).slice(
    0,
    hasPainted ? Infinity : FIRST_SCREEN_SHELF_COUNT,
  );

  return (
    <>
      {shelves.map((shelfPlants, index) => (
        <GardenShelf
          key={index}
          plants={shelfPlants}
          columnCount={columnCount}
        />
      ))}
      {shelves.length === shelfCount && (
        <NextBloomCard growingPlant={growingPlant} />
      )}
    </>
  );
};

export default GardenShelves;
