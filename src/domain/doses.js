import { getMinuteOfDay } from '../utils/times';

const EARLY_THRESHOLD_MIN = 4 * 60;

const countMinutesBetween = (startTime, endTime) =>
  getMinuteOfDay(endTime) - getMinuteOfDay(startTime);

const mergeTimes = (times, ticks) =>
  [...new Set([...times, ...ticks.map(tick => tick.doseTime)])].sort();

/**
 * Returns the day's doses in time order. A ticked dose stays in the list even
 * if its time was since removed from the medication.
 */
export const listDailyDoses = (medications, ticks) =>
  medications
    .filter(medication => medication.frequency === 'daily')
    .flatMap(({ id, name, dose, times }) => {
      const medicationTicks = ticks.filter(tick => tick.medicationId === id);
      return mergeTimes(times, medicationTicks).map(doseTime => ({
        medicationId: id,
        name,
        dose,
        doseTime,
        tickedAt:
          medicationTicks.find(tick => tick.doseTime === doseTime)?.tickedAt ??
          null,
      }));
    })
    .sort((first, second) =>
      countMinutesBetween(second.doseTime, first.doseTime),
    );

export const isDoseEarly = (doseTime, currentTime) =>
  countMinutesBetween(currentTime, doseTime) > EARLY_THRESHOLD_MIN;

/** Returns `[removedTime, addedTime]` pairs: in order for equal counts, else nearest first. */
const pairTimes = (removedTimes, addedTimes) => {
  if (removedTimes.length === addedTimes.length) {
    return removedTimes.map((time, index) => [time, addedTimes[index]]);
  }
  const getDistance = pair => Math.abs(countMinutesBetween(...pair));
  const candidates = removedTimes
    .flatMap(removedTime =>
      addedTimes.map(addedTime => [removedTime, addedTime]),
    )
    .sort((first, second) => getDistance(first) - getDistance(second));

  const pairs = [];
  for (const candidate of candidates) {
    if (!pairs.flat().some(time => candidate.includes(time))) {
      pairs.push(candidate);
    }
  }
  return pairs;
};

/**
 * Returns one medication's `ticks` after its times change. A tick on a removed
 * time moves to the time that replaced it, so the dose still shows as taken.
 */
export const reassignDoseTicks = (ticks, previousTimes, nextTimes) => {
  const shownTimes = mergeTimes(previousTimes, ticks);
  const replacements = new Map(
    pairTimes(
      shownTimes.filter(time => !nextTimes.includes(time)),
      nextTimes.filter(time => !shownTimes.includes(time)),
    ),
  );
  return ticks.map(tick => ({
    ...tick,
    doseTime: replacements.get(tick.doseTime) ?? tick.doseTime,
  }));
};
