import { createRange } from '../../src/utils/arrays';
import { buildGameHistory } from './history';
import {
  buildAppointment,
  buildGameResult,
  buildNote,
  buildObjectPlace,
  buildPerson,
  buildRoutineItem,
  buildTick,
  convertToTimestamp,
  getRelativeDate,
} from './records';
import { createSampleScenario } from './sample';

const DAY_COUNT = 3653;
const FIRST_NAMES = ['Walter', 'Émile', 'Grace', 'Noor', 'Ben', 'Mei', 'Carla'];
const LAST_NAMES = ['Young', 'Álvarez', 'Patel', 'Kim', 'Dubois'];

/** Returns `records` followed by `buildRecord(index)` up to `totalCount`. */
const padRecords = (records, totalCount, buildRecord) => [
  ...records,
  ...createRange(totalCount - records.length).map(buildRecord),
];

/** The sample scenario after ten years of daily use, with an unbroken streak. */
export const createLargeScenario = () => {
  const sample = createSampleScenario();
  const { records } = sample;
  const dates = createRange(DAY_COUNT).map(index =>
    getRelativeDate(index - DAY_COUNT),
  );
  const history = buildGameHistory(dates, 10);
  const removedItems = createRange(9).map(index =>
    buildRoutineItem({ label: `Stretch ${index + 1}`, active: false }),
  );

  return {
    ...sample,
    records: {
      ...records,
      ...history,
      gameResults: padRecords(history.gameResults, 15_000, index =>
        buildGameResult({ playedDate: dates[index * 9] }),
      ),
      routineItems: [...records.routineItems, ...removedItems],
      routineTicks: padRecords(records.routineTicks, 30_000, index =>
        buildTick({
          itemId: removedItems[Math.floor(index / DAY_COUNT)].id,
          date: dates[index % DAY_COUNT],
        }),
      ),
      people: padRecords(records.people, 500, index =>
        buildPerson({
          name: `${FIRST_NAMES[index % 7]} ${LAST_NAMES[index % 5]} ${index}`,
          relationship: 'Friend',
          notes: 'We met at the library. Likes crosswords and long walks.',
        }),
      ),
      objectPlaces: padRecords(records.objectPlaces, 500, index =>
        buildObjectPlace({
          item: `Photo album ${index}`,
          location: `Attic shelf ${index % 40}`,
        }),
      ),
      notes: padRecords(records.notes, 1000, index =>
        buildNote({
          title: `Recipe ${index}`,
          body: 'Mix the flour and butter, then bake until golden. '
            .repeat(1 + (index % 12))
            .trim(),
          updatedAt: convertToTimestamp(dates[index * 3], '15:00'),
        }),
      ),
      appointments: padRecords(records.appointments, 1000, index =>
        buildAppointment({
          title: `Checkup ${index}`,
          startsAt: `${dates[index * 3]}T11:00`,
          place: 'Riverside Clinic',
        }),
      ),
    },
  };
};
