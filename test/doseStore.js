// Drives the dose rules through the store, as the screens do, without rendering.
import { listDoseGroups } from '../src/domain/doses/doseGroups';
import { createTick } from '../src/domain/doses/ticks';
import { formatMedicationName } from '../src/domain/medications';
import { addDoseTick } from '../src/operations/doseTicks';
import { saveMedication } from '../src/operations/medications';
import { loadDoseRecords } from '../src/queries/doses';
import { readClock } from '../src/utils/dates';
import { createTestStore } from './createTestServices';

/** Sets the clock to a local date-time and returns its reading. */
export const setClock = localDateTime => {
  jest.setSystemTime(new Date(localDateTime));
  return readClock();
};

export const normalizeSpaces = text => text.replace(/\s+/g, ' ');

/** Takes the arrays `medications` and `doseTicks`. */
export const createDoseStore = async records => {
  const context = await createTestStore({ records });
  const { dispatch } = context.store;

  const loadRecords = () =>
    context.runQuery(loadDoseRecords, { currentDate: readClock().date });

  const listRows = async () => {
    const { medications, ticks } = await loadRecords();
    return listDoseGroups(medications, ticks, readClock()).flatMap(
      group => group.rows,
    );
  };

  /** Resolves Today's rows as "[x] 08:00 Metformin, 500 mg". */
  const describeRows = async () =>
    (await listRows()).map(
      row =>
        `[${row.tick ? 'x' : ' '}] ${row.doseTime} ${formatMedicationName(row)}`,
    );

  const tickRow = row => dispatch(addDoseTick(createTick(row, readClock())));

  const tickDose = async ({ id }, doseTime) =>
    tickRow(
      (await listRows()).find(
        row => row.medicationId === id && row.doseTime === doseTime,
      ),
    );

  /** `newTimes` maps each changed time of `medication` to its new one. */
  const changeTimes = (medication, newTimes) =>
    dispatch(
      saveMedication({
        ...medication,
        times: medication.times.map(time => newTimes[time] ?? time).sort(),
        timeChanges: Object.entries(newTimes).map(([storedTime, time]) => ({
          storedTime,
          time,
        })),
      }),
    );

  return {
    ...context,
    dispatch,
    loadRecords,
    listRows,
    describeRows,
    tickRow,
    tickDose,
    changeTimes,
  };
};
