import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
} from 'react';
import { useAppStateListener } from '../hooks/useAppStateListener';
import { MS_PER_MINUTE, readClock } from '../utils/dates';

const DateContext = createContext(null);
const ClockContext = createContext(null);

/** Returns the local date. It changes at midnight. */
export const useCurrentDate = () => useContext(DateContext);

/** Returns the latest value of `readClock`. It changes each minute. */
export const useClock = () => useContext(ClockContext);

export const useCurrentDateTime = () => useClock().dateTime;

export const ClockProvider = ({ children }) => {
  const [clock, setClock] = useState(readClock);
  const refreshClock = useCallback(() => setClock(readClock()), []);

  useAppStateListener('active', refreshClock);

  useEffect(() => {
    let timer;
    const scheduleRefresh = () => {
      timer = setTimeout(
        () => {
          refreshClock();
          scheduleRefresh();
        },
        MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE),
      );
    };
    scheduleRefresh();
    return () => clearTimeout(timer);
  }, [refreshClock]);

  return (
    <DateContext value={clock.date}>
      <ClockContext value={clock}>{children}</ClockContext>
    </DateContext>
  );
};
