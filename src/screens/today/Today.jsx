import { useCurrentDate } from '../../context/ClockContext';
import { useQuery } from '../../hooks/useQuery';
import { useStableCallback } from '../../hooks/useStableCallback';
import { loadToday } from '../../queries/today';
import TodayPage from './components/TodayPage';

/** Renders its page once for each result of the query, and not before the first. */
const Today = () => {
  const currentDate = useCurrentDate();
  const { data, isLoading, retry } = useQuery(loadToday, { currentDate });
  const handleRetry = useStableCallback(retry);

  return !isLoading && <TodayPage data={data} onRetry={handleRetry} />;
};

export default Today;
