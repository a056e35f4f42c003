import { getDayPeriod } from '../utils/times';

const GREETINGS = {
  morning: 'Good morning',
  afternoon: 'Good afternoon',
  evening: 'Good evening',
  night: 'Good evening',
};

/** Tells whether `localTime` is in the part of the night that follows midnight. */
export const isLateNight = localTime =>
  getDayPeriod(localTime) === 'night' && localTime < '12:00';

export const getGreeting = localTime =>
  isLateNight(localTime)
    ? "It's nighttime"
    : GREETINGS[getDayPeriod(localTime)];
