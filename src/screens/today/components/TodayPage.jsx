import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import QueryError from '../../../components/QueryError';
import Screen from '../../../components/Screen';
import { ROUTES } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';
import { useCurrentDate } from '../../../context/ClockContext';
import { isPorchVisible } from '../../../domain/porch';
import { useHasPainted } from '../../../hooks/useHasPainted';
import { selectSettings } from '../../../store/settingsSlice';
import DoseSection from '../doses/DoseSection';
import RoutineSection from '../routine/RoutineSection';
import DayClock from './DayClock';
import SessionCard from './SessionCard';
import SetupCard from './SetupCard';
import SimplifiedLinks from './SimplifiedLinks';
import TodayPorch from './TodayPorch';
import UpcomingSection from './UpcomingSection';

/** `data` is a result of `loadToday`, or undefined if that failed. */
const TodayPage = ({ data, onRetry }) => {
  const navigation = useNavigation();
  const { simplified, defaultLengthMin } = useSelector(selectSettings);
  const hasPorch = isPorchVisible(useAppearance());
  const currentDate = useCurrentDate();
  const screenRef = useRef(null);
  const hasPainted = useHasPainted();

  // A hidden view cannot scroll, and `data` changes only while Today is visible.
  useEffect(() => screenRef.current.scrollToTop(), [data?.date]);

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
      {data ? (
        <SessionCard
          // A new day or a change in Settings replaces a length chosen here.
          key={`${currentDate} ${defaultLengthMin} ${simplified}`}
          gameStatuses={data.gameStatuses}
          streak={data.streak}
          defaultLengthMin={defaultLengthMin}
          isDone={data.isSessionDone && data.date === currentDate}
          isSimplified={simplified}
          isFrameless={simplified && !hasPorch}
        />
      ) : (
        <QueryError onRetry={onRetry} />
      )}
      {simplified && (
        <Button
          label="Memory Tools"
          variant="secondary"
          onPress={() => navigation.navigate(ROUTES.TOOLS)}
        />
      )}
      {data && <DoseSection doseRecords={data.doseRecords} />}
      {data && hasPainted && (
        <>
          <UpcomingSection upcomingRecords={data.upcomingRecords} />
          <RoutineSection routine={data.routine} />
          <SetupCard setupCounts={data.setupCounts} />
        </>
      )}
      {simplified && <SimplifiedLinks />}
    </Screen>
  );
};

export default memo(TodayPage);
