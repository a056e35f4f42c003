import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import QueryError from '../../components/QueryError';
import Screen from '../../components/Screen';
import { ROUTES } from '../../constants/routes';
import { useAppearance } from '../../context/AppearanceContext';
import { useCurrentDate } from '../../context/ClockContext';
import { isPorchVisible } from '../../domain/porch';
import { useQuery } from '../../hooks/useQuery';
import { loadToday } from '../../queries/today';
import { selectSettings } from '../../store/settingsSlice';
import DayClock from './components/DayClock';
import SessionCard from './components/SessionCard';
import SetupCard from './components/SetupCard';
import SimplifiedLinks from './components/SimplifiedLinks';
import TodayPorch from './components/TodayPorch';
import UpcomingSection from './components/UpcomingSection';
import DoseSection from './doses/DoseSection';
import RoutineSection from './routine/RoutineSection';

const Today = ({ navigation }) => {
  const { simplified, defaultLengthMin } = useSelector(selectSettings);
  const hasPorch = isPorchVisible(useAppearance());
  const currentDate = useCurrentDate();
  const { data, error, isLoading, retry } = useQuery(loadToday, {
    currentDate,
  });
  const screenRef = useRef(null);
  // The links remain after a failed query, because they replace three tabs.
  const hasLinks = simplified && !isLoading;

  useEffect(() => screenRef.current.scrollToTop(), [currentDate]);

  const dayClock = (
    <DayClock isCondensed={!hasPorch} hasSafetyButton={!simplified} />
  );
  const porch = hasPorch && (
    <TodayPorch
      playedDayCount={data?.playedDayCount}
      doseRecords={data?.doseRecords}
    >
      {dayClock}
    </TodayPorch>
  );

  return (
    <Screen ref={screenRef} banner={porch}>
      {!hasPorch && dayClock}
      {error && <QueryError onRetry={retry} />}
      {data && (
        <SessionCard
          // A new day or a change in Settings replaces a length chosen here.
          key={`${currentDate} ${defaultLengthMin} ${simplified}`}
          gameStatuses={data.gameStatuses}
          streak={data.streak}
          defaultLengthMin={defaultLengthMin}
          isDone={data.isSessionDone}
          isSimplified={simplified}
          isFrameless={simplified && !hasPorch}
        />
      )}
      {hasLinks && (
        <Button
          label="Memory Tools"
          variant="secondary"
          onPress={() => navigation.navigate(ROUTES.TOOLS)}
        />
      )}
      {data && (
        <>
          <DoseSection doseRecords={data.doseRecords} />
          <UpcomingSection upcomingRecords={data.upcomingRecords} />
          <RoutineSection routine={data.routine} />
          <SetupCard setupCounts={data.setupCounts} />
        </>
      )}
      {hasLinks && <SimplifiedLinks />}
    </Screen>
  );
};

export default Today;
