import {
  addLocalDays,
  getLocalDate,
  getLocalDateTime,
  getLocalTime,
  parseAsUtc,
} from '../utils/dates';

/** Returns the device zone's offset from UTC at noon UTC on `date`. */
const getZoneOffsetMs = date => {
  const noonMs = parseAsUtc(`${date}T12:00`);
  return parseAsUtc(getLocalDateTime(new Date(noonMs))) - noonMs;
};

/**
 * Returns the first `Date` after `currentTime` at which the device's clock
 * shows `reminderTime`. It avoids the local setters of `Date`, which on Hermes
 * keep the time zone that the app started in.
 */
export const getNextReminderDate = (reminderTime, currentTime) => {
  // Two days ahead, because a clock change can skip `reminderTime` on one day.
  const dates = [-2, 0, 1, 2].map(dayCount =>
    addLocalDays(getLocalDate(currentTime), dayCount),
  );
  const offsetsMs = [...new Set(dates.map(getZoneOffsetMs))];

  return dates
    .flatMap(date =>
      offsetsMs.map(
        offsetMs => new Date(parseAsUtc(`${date}T${reminderTime}`) - offsetMs),
      ),
    )
    .sort((first, second) => first - second)
    .find(
      candidate =>
        candidate > currentTime && getLocalTime(candidate) === reminderTime,
    );
};
