import AppText from '../../components/AppText';
import DetailText from '../../components/DetailText';
import QueryError from '../../components/QueryError';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import { WINDOW_DAY_COUNT } from '../../constants/progress';
import { SCORE_NOTE } from '../../constants/text';
import { useCurrentDate } from '../../context/ClockContext';
import { useQuery } from '../../hooks/useQuery';
import { loadProgress } from '../../queries/progress';
import { formatCount } from '../../utils/text';
import DomainRow from './components/DomainRow';
import ExportCard from './components/ExportCard';
import GardenCard from './components/GardenCard';
import NoResultsCard from './components/NoResultsCard';
import PlayedDaysCard from './components/PlayedDaysCard';

const Progress = () => {
  const currentDate = useCurrentDate();
  const {
    data: progress,
    error,
    retry,
  } = useQuery(loadProgress, { currentDate });
  const hasResults = progress?.playedDates.length > 0;

  return (
    <Screen header={<ScreenHeader title="Progress" />}>
      {error && <QueryError onRetry={retry} />}
      {progress && (
        <>
          <GardenCard playedDayCount={progress.playedDayCount} />
          <SectionHeader
            title={`Last ${WINDOW_DAY_COUNT} days`}
            action={
              <AppText color="foreground-muted">
                {formatCount(progress.sessionCount, 'session')}
              </AppText>
            }
          />
          {!hasResults && <NoResultsCard />}
          <RowGroup>
            {progress.domains.map(domain => (
              <DomainRow key={domain.domainId} domain={domain} />
            ))}
          </RowGroup>
          <DetailText>{SCORE_NOTE}</DetailText>
          {hasResults && (
            <PlayedDaysCard
              startDate={progress.dateWindow.startDate}
              playedDates={progress.playedDates}
              streak={progress.streak}
            />
          )}
          <ExportCard emergencyCard={progress.emergencyCard} />
        </>
      )}
    </Screen>
  );
};

export default Progress;
