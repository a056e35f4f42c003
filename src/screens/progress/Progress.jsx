import DetailText from '../../components/DetailText';
import QueryError from '../../components/QueryError';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { WINDOW_DAY_COUNT } from '../../constants/progress';
import { SCORE_NOTE } from '../../constants/text';
import { useCurrentDate } from '../../context/ClockContext';
import { useQuery } from '../../hooks/useQuery';
import { loadProgress } from '../../queries/progress';
import DomainRow from './components/DomainRow';
import ExportCard from './components/ExportCard';
import NoResultsCard from './components/NoResultsCard';
import PlayedDaysCard from './components/PlayedDaysCard';
import Statistics from './components/Statistics';

const Progress = () => {
  const currentDate = useCurrentDate();
  const {
    data: progress,
    error,
    retry,
  } = useQuery(loadProgress, { currentDate });
  const hasResults = progress?.playedDates.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title="Progress"
          subtitle={`Your last ${WINDOW_DAY_COUNT}\u00A0days`}
        />
      }
    >
      {error && <QueryError onRetry={retry} />}
      {progress && (
        <>
          <Statistics
            sessionCount={progress.sessionCount}
            streak={progress.streak}
          />
          {!hasResults && <NoResultsCard />}
          <RowGroup>
            {progress.domainScores.map(({ domainId, score }) => (
              <DomainRow key={domainId} domainId={domainId} score={score} />
            ))}
          </RowGroup>
          <DetailText>{SCORE_NOTE}</DetailText>
          {hasResults && (
            <PlayedDaysCard
              startDate={progress.dateWindow.startDate}
              playedDates={progress.playedDates}
            />
          )}
          <ExportCard />
        </>
      )}
    </Screen>
  );
};

export default Progress;
