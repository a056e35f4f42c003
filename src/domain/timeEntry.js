// The time picker's state is `{ hourText, minuteText, chosenMeridiem }`.
import { convertTo12Hour, convertTo24Hour, padTwoDigits } from '../utils/times';

const MINUTE_STEP = 5;

const parseNumber = (text, maxValue) => {
  const digits = text.normalize('NFKC').trim();
  return /^\d{1,2}$/.test(digits) && Number(digits) <= maxValue
    ? Number(digits)
    : null;
};

export const createTimeEntry = localTime => {
  const { hour, minute, meridiem } = convertTo12Hour(localTime);
  return {
    hourText: String(hour),
    minuteText: padTwoDigits(minute),
    chosenMeridiem: meridiem,
  };
};

/** An hour that exists only on the 24-hour clock overrides `chosenMeridiem`. */
export const getMeridiem = ({ hourText, chosenMeridiem }) => {
  const hour = parseNumber(hourText, 23);
  if (hour === 0) {
    return 'AM';
  }
  return hour > 12 ? 'PM' : chosenMeridiem;
};

/** Rewrites the hour for the 12-hour clock, so that it cannot contradict the choice. */
export const chooseMeridiem = (entry, chosenMeridiem) => {
  const hour = parseNumber(entry.hourText, 23);
  const hourText = hour === null ? entry.hourText : String(hour % 12 || 12);
  return { ...entry, hourText, chosenMeridiem };
};

/** Returns `{ value }`, a local time, or `{ error }`, the message for the user. */
export const parseTimeEntry = entry => {
  const hour = parseNumber(entry.hourText, 23);
  const minute = parseNumber(entry.minuteText, 59);
  if (hour === null) {
    return { error: 'Please enter an hour from 1 to 12.' };
  }
  if (minute === null) {
    return { error: 'Please enter minutes from 0 to 59.' };
  }
  return {
    value: convertTo24Hour({ hour, minute, meridiem: getMeridiem(entry) }),
  };
};

/** `direction` is 1 or -1. The hour follows the clock, so 11 AM leads to 12 PM. */
export const stepHour = (entry, direction) => {
  const hour = (parseNumber(entry.hourText, 23) ?? 0) % 12;
  const hourOfDay =
    (hour + (getMeridiem(entry) === 'PM' ? 12 : 0) + direction + 24) % 24;
  return {
    ...createTimeEntry(`${padTwoDigits(hourOfDay)}:00`),
    minuteText: entry.minuteText,
  };
};

/** Moves to the adjacent multiple of five. It wraps without changing the hour. */
export const stepMinute = (entry, direction) => {
  const stepCount = (parseNumber(entry.minuteText, 59) ?? 0) / MINUTE_STEP;
  const nextStepCount =
    direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return {
    ...entry,
    minuteText: padTwoDigits((nextStepCount * MINUTE_STEP + 60) % 60),
  };
};
