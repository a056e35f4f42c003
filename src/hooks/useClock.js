import { useCurrentDateTime } from '../context/ClockContext';
import { readClock } from '../utils/dates';

/** Returns a new value of `readClock` in each render, and renders each minute. */
export const useClock = () => {
  useCurrentDateTime();
  return readClock();
};
