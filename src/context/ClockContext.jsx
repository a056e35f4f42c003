import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { getDatePart, getLocalDateTime, MS_PER_MINUTE } from '../utils/dates';

const DateContext = createContext(null);
const DateTimeContext = createContext(null);

/** Returns the local date. It changes at midnight. */
export const useCurrentDate = () => useContext(DateContext);

/** Returns the local date-time. It changes each minute. */
export const useCurrentDateTime = () => useContext(DateTimeContext);

export const ClockProvider = ({ children }) => {
  const [dateTime, setDateTime] = useState(() => getLocalDateTime());
  const refreshDateTime = useCallback(
    () => setDateTime(getLocalDateTime()),
    [],
  );

  useAppStateListener('active', refreshDateTime);

  useEffect(() => {
    let timer;
    const scheduleRefresh = () => {
      timer = setTimeout(
        () => {
          refreshDateTime();
          scheduleRefresh();
        },
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    };
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [refreshDateTime]);

  return (
    <DateContext value={getDatePart(dateTime)}>
      <DateTimeContext value={dateTime}>{children}</DateTimeContext>
    </DateContext>
  );
};
