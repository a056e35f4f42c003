// A slot is one scheduled dose: `{ medicationId, date, doseTime }`. `date` is its
// calendar date, which is the day after its list's date for a time before 4 AM.
import { addLocalDays, countMinutesBetween } from '../../utils/dates';
import { getListDate, isScheduledOn, LIST_START_TIME } from '../schedule';

const MAX_NEARBY_SHIFT_MIN = 6 * 60;

export const getSlotDateTime = ({ date, doseTime }) => `${date}T${doseTime}`;

export const getSlotListDate = slot => getListDate(getSlotDateTime(slot));

export const getSlotKey = slot =>
  `${slot.medicationId} ${getSlotDateTime(slot)}`;

const getDateOnList = (listDate, doseTime) =>
  doseTime < LIST_START_TIME ? addLocalDays(listDate, 1) : listDate;

/** Returns the slots of `medication` on the list of `listDate`. */
export const listSlots = (medication, listDate) =>
  medication.times
    .map(doseTime => ({
      medicationId: medication.id,
      date: getDateOnList(listDate, doseTime),
      doseTime,
    }))
    .filter(slot => isScheduledOn(medication, slot.date));

/**
 * Returns the `{ date, doseTime }` of `slot` after its time changes to
 * `doseTime`: the occurrence within six hours, otherwise the one on its list.
 */
export const moveSlot = (slot, doseTime) => {
  const isNearby = date =>
    Math.abs(
      countMinutesBetween(
        getSlotDateTime(slot),
        getSlotDateTime({ date, doseTime }),
      ),
    ) <= MAX_NEARBY_SHIFT_MIN;
  const nearbyDate = [-1, 0, 1]
    .map(dayOffset => addLocalDays(slot.date, dayOffset))
    .find(isNearby);
  return {
    date: nearbyDate ?? getDateOnList(getSlotListDate(slot), doseTime),
    doseTime,
  };
};
