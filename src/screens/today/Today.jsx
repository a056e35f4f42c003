import { faBookOpen } from '@fortawesome/free-solid-svg-icons/faBookOpen';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import AppointmentCard from '../../components/AppointmentCard';
import LinkRow from '../../components/LinkRow';
import QueryError from '../../components/QueryError';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StreakChip from '../../components/StreakChip';
import { ROUTES } from '../../constants/routes';
import { useCurrentDateTime } from '../../context/ClockContext';
import { isPastAppointment } from '../../domain/appointments';
import { useQuery } from '../../hooks/useQuery';
import { loadToday } from '../../queries/today';
import { selectSettings } from '../../store/settingsSlice';
import { formatFullDate, getDatePart, getTimePart } from '../../utils/dates';
import { getDayPeriod } from '../../utils/times';
import RoutineSection from './components/RoutineSection';
import SessionCard from './components/SessionCard';
import DoseSection from './doses/DoseSection';

const GREETINGS = {
  morning: 'Good morning',
  afternoon: 'Good afternoon',
  evening: 'Good evening',
  night: 'Good evening',
};

const Today = () => {
  const { simplified, defaultLengthMin } = useSelector(selectSettings);
  const currentDateTime = useCurrentDateTime();
  const currentDate = getDatePart(currentDateTime);
  const currentTime = getTimePart(currentDateTime);
  const { data, error, isLoading, retry } = useQuery(loadToday, {
    currentDate,
  });
  const nextAppointment = data?.appointments.find(
    appointment => !isPastAppointment(appointment, currentDateTime),
  );

  return (
    <Screen>
      <ScreenHeader
        title={GREETINGS[getDayPeriod(currentTime)]}
        subtitle={formatFullDate(currentDate, currentDate)}
      />
      {error && <QueryError onRetry={retry} />}
      {data && (
        // The key closes a question about a tick when its day ends.
        <Fragment key={currentDate}>
          <StreakChip dayCount={data.streak} className="self-start" />
          <SessionCard
            // A change in Settings replaces a length that was chosen here.
            key={`${defaultLengthMin} ${simplified}`}
            gameStatuses={data.gameStatuses}
            defaultLengthMin={defaultLengthMin}
            isDone={data.isSessionDone}
            isSimplified={simplified}
          />
          {nextAppointment && <AppointmentCard appointment={nextAppointment} />}
          <DoseSection doseRecords={data.doseRecords} />
          <RoutineSection routine={data.routine} />
        </Fragment>
      )}
      {simplified && !isLoading && (
        <RowGroup>
          <LinkRow
            title="Memory Tools"
            icon={faBookOpen}
            route={ROUTES.TOOLS}
          />
          <LinkRow title="Settings" icon={faGear} route={ROUTES.SETTINGS} />
        </RowGroup>
      )}
    </Screen>
  );
};

export default Today;
