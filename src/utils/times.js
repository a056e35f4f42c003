// A local time is an `HH:mm` string on the 24-hour clock.

export const isLocalTime = value =>
  typeof value === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(value);

const splitTime = localTime => {
  const [hour, minute] = localTime.split(':').map(Number);
  return { hour, minute };
};

export const padTwoDigits = number => String(number).padStart(2, '0');

export const convertTo12Hour = localTime => {
  const { hour, minute } = splitTime(localTime);
  return { hour: hour % 12 || 12, minute, meridiem: hour < 12 ? 'AM' : 'PM' };
};

export const convertTo24Hour = ({ hour, minute, meridiem }) => {
  const hourOfDay = (hour % 12) + (meridiem === 'PM' ? 12 : 0);
  return `${padTwoDigits(hourOfDay)}:${padTwoDigits(minute)}`;
};

/** Returns "8:05 AM". A no-break space keeps it on one line. */
export const formatTime = localTime => {
  const { hour, minute, meridiem } = convertTo12Hour(localTime);
  return `${hour}:${padTwoDigits(minute)}\u00A0${meridiem}`;
};

export const DAY_PERIOD_PHRASES = {
  morning: 'in the morning',
  afternoon: 'in the afternoon',
  evening: 'in the evening',
  night: 'at night',
};

export const getDayPeriod = localTime => {
  const { hour } = splitTime(localTime);
  if (hour < 5 || hour >= 21) {
    return 'night';
  }
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
};
