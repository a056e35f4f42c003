import AppText from '../../components/AppText';
import QueryError from '../../components/QueryError';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useCurrentDate } from '../../context/ClockContext';
import { useQuery } from '../../hooks/useQuery';
import { loadPlayHistory } from '../../queries/playHistory';
import GardenShelves from './GardenShelves';

const Garden = () => {
  const currentDate = useCurrentDate();
  const { data, error, retry } = useQuery(loadPlayHistory, { currentDate });

  return (
    <Screen header={<ScreenHeader title="Your garden" />}>
      <AppText color="foreground-muted">
        It grows on each day that you play.
      </AppText>
      {error && <QueryError onRetry={retry} />}
      {data && <GardenShelves playedDayCount={data.playedDayCount} />}
    </Screen>
  );
};

export default Garden;
