import AppText from '../../components/AppText';
import QueryError from '../../components/QueryError';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { PLANTS } from '../../constants/plants';
import { useCurrentDate } from '../../context/ClockContext';
import { calculateGarden, listBloomCounts } from '../../domain/garden';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useQuery } from '../../hooks/useQuery';
import { loadPlayHistory } from '../../queries/playHistory';
import { splitIntoChunks } from '../../utils/arrays';
import GardenShelf from './GardenShelf';
import NextBloomCard from './NextBloomCard';

// The width of "hydrangeas", the longest label, with its spacing.
const MIN_COLUMN_WIDTH = 104;

const listBlooms = playedDayCount =>
  listBloomCounts(playedDayCount).map(({ kind, count }) => ({
    kind,
    label:
      count === 1 ? PLANTS[kind].name : `${count} ${PLANTS[kind].pluralName}`,
  }));

const Garden = () => {
  const currentDate = useCurrentDate();
  const maxColumnCount = useColumnCount(MIN_COLUMN_WIDTH, 4);
  const { data, error, retry } = useQuery(loadPlayHistory, { currentDate });

  const renderGarden = ({ playedDayCount }) => {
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
    return (
      <>
        {splitIntoChunks(plants, columnCount).map((shelfPlants, index) => (
          <GardenShelf
            key={index}
            plants={shelfPlants}
            columnCount={columnCount}
          />
        ))}
        <NextBloomCard growingPlant={growingPlant} />
      </>
    );
  };

  return (
    <Screen header={<ScreenHeader title="Your garden" />}>
      <AppText color="foreground-muted">
        It grows on each day that you play.
      </AppText>
      {error && <QueryError onRetry={retry} />}
      {data && renderGarden(data)}
    </Screen>
  );
};

export default Garden;
