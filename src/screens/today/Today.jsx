import QueryError from '../../components/QueryError';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StreakChip from '../../components/StreakChip';
import { useCurrentDateTime } from '../../context/ClockContext';
import { useQuery } from '../../hooks/useQuery';
import { loadToday } from '../../operations/loadToday';
import { formatLocalDate, getDatePart, getTimePart } from '../../utils/dates';
import { getDayPeriod } from '../../utils/times';

const GREETINGS = {
  morning: 'Good morning',
  afternoon: 'Good afternoon',
  evening: 'Good evening',
  night: 'Good evening',
};

const Today = () => {
  const currentDateTime = useCurrentDateTime();
  const { data, error, retry } = useQuery(loadToday);

  return (
    <Screen>
      <ScreenHeader
        title={GREETINGS[getDayPeriod(getTimePart(currentDateTime))]}
        subtitle={formatLocalDate(getDatePart(currentDateTime), 'EEEE, MMMM d')}
      />
      {error && <QueryError onRetry={retry} />}
      {data && <StreakChip dayCount={data.streak} className="self-start" />}
    </Screen>
  );
};

export default Today;
