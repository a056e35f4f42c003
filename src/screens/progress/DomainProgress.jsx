import AppText from '../../components/AppText';
import DetailText from '../../components/DetailText';
import GameRow from '../../components/GameRow';
import QueryError from '../../components/QueryError';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import { DOMAINS } from '../../constants/progress';
import { SCORE_NOTE } from '../../constants/text';
import { useCurrentDate } from '../../context/ClockContext';
import { formatPlayCount } from '../../domain/progressTexts';
import { useQuery } from '../../hooks/useQuery';
import { loadDomainProgress } from '../../queries/progress';
import LongestSpanList from './components/LongestSpanList';
import NoScoreCard from './components/NoScoreCard';
import ScoreCard from './components/ScoreCard';

const DomainProgress = ({ route }) => {
  const { domainId } = route.params;
  const { name, description, accent } = DOMAINS[domainId];
  const currentDate = useCurrentDate();
  const {
    data: progress,
    error,
    retry,
  } = useQuery(loadDomainProgress, { currentDate, domainId });

  return (
    <Screen header={<ScreenHeader title={name} />}>
      <AppText>{description}</AppText>
      {error && <QueryError onRetry={retry} />}
      {progress && (
        <>
          {progress.score === null ? (
            <NoScoreCard domain={progress} accent={accent} />
          ) : (
            <>
              <ScoreCard progress={progress} accent={accent} />
              <DetailText>{SCORE_NOTE}</DetailText>
              <LongestSpanList games={progress.games} />
            </>
          )}
          <SectionHeader title="Games for this score" />
          <RowGroup>
            {progress.games.map(game => (
              <GameRow
                key={game.gameId}
                gameId={game.gameId}
                detail={formatPlayCount(game)}
                isLocked={game.isLocked}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Screen>
  );
};

export default DomainProgress;
