import Card from '../../components/Card';
import GameRow from '../../components/GameRow';
import QueryError from '../../components/QueryError';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { NOT_PLAYED_LABEL } from '../../constants/progress';
import { useCurrentDate } from '../../context/ClockContext';
import { GAMES } from '../../games/registry';
import { useQuery } from '../../hooks/useQuery';
import { loadGameStatuses } from '../../queries/games';
import { formatPastDate } from '../../utils/dates';

const Games = () => {
  const currentDate = useCurrentDate();
  const { data: statuses, error, retry } = useQuery(loadGameStatuses);

  const renderGame = gameId => {
    const { isLocked, lastPlayedDate } = statuses.find(
      status => status.gameId === gameId,
    );
    const detail = lastPlayedDate
      ? `Played ${formatPastDate(lastPlayedDate, currentDate)}`
      : NOT_PLAYED_LABEL;
    return (
      <Card key={gameId}>
        <GameRow gameId={gameId} detail={detail} isLocked={isLocked} isLarge />
      </Card>
    );
  };

  return (
    <Screen>
      <ScreenHeader title="Games" subtitle="Pick one. There is no rush." />
      {error && <QueryError onRetry={retry} />}
      {statuses && Object.keys(GAMES).map(renderGame)}
    </Screen>
  );
};

export default Games;
