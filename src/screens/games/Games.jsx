import Card from '../../components/Card';
import GameRow from '../../components/GameRow';
import Grid from '../../components/Grid';
import QueryError from '../../components/QueryError';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { NOT_PLAYED_LABEL } from '../../constants/progress';
import { useCurrentDate } from '../../context/ClockContext';
import { GAMES } from '../../games/registry';
import { useColumnCount } from '../../hooks/useColumnCount';
import { useQuery } from '../../hooks/useQuery';
import { loadGameStatuses } from '../../queries/games';
import { formatPastDate } from '../../utils/dates';
import GameCard from './components/GameCard';

// The width of a card that holds "Recognition", with its share of the gap.
const MIN_COLUMN_WIDTH = 146;

const Games = () => {
  const currentDate = useCurrentDate();
  const columnCount = useColumnCount(MIN_COLUMN_WIDTH, 2);
  const { data: statuses, error, retry } = useQuery(loadGameStatuses);

  const renderGame = gameId => {
    const { isLocked, lastPlayedDate } = statuses.find(
      status => status.gameId === gameId,
    );
    const detail = lastPlayedDate
      ? `Played ${formatPastDate(lastPlayedDate, currentDate)}`
      : NOT_PLAYED_LABEL;
    const gameProps = { gameId, detail, isLocked };
    return (
      <Card key={gameId} className="grow">
        {columnCount > 1 ? (
          <GameCard {...gameProps} />
        ) : (
          <GameRow {...gameProps} isLarge />
        )}
      </Card>
    );
  };

  return (
    <Screen>
      <ScreenHeader title="Games" subtitle="Pick one. There is no rush." />
      {error && <QueryError onRetry={retry} />}
      {statuses && (
        <Grid columnCount={columnCount} gap={14}>
          {Object.keys(GAMES).map(renderGame)}
        </Grid>
      )}
    </Screen>
  );
};

export default Games;
