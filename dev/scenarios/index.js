import { MAX_LEVEL } from '../../src/constants/games';
import { createRange } from '../../src/utils/arrays';
import {
  createHeavyUseScenario,
  createLongestScenario,
  createSampleScenario,
} from './areas';
import { DECADE_DAY_COUNT } from './areas/generators';
import {
  buildAppointment,
  buildEmergencyContact,
  buildGameResult,
  buildMedication,
  buildNote,
  buildObjectPlace,
  buildPerson,
  buildRoutineItem,
} from './records';

const createSingleScenario = () => ({
  records: {
    people: [buildPerson()],
    objectPlaces: [buildObjectPlace()],
    medications: [buildMedication()],
    appointments: [buildAppointment()],
    notes: [buildNote()],
    emergencyContacts: [buildEmergencyContact()],
    routineItems: [
      buildRoutineItem({ label: 'Morning pills', category: 'medication' }),
    ],
    gameResults: [buildGameResult({ accuracy: 0.8 })],
  },
});

const createLevelScenario = level => {
  const sample = createSampleScenario();
  const gameLevels = sample.records.gameLevels.map(gameLevel => ({
    ...gameLevel,
    level,
  }));
  return { ...sample, records: { ...sample.records, gameLevels } };
};

const LEVEL_SCENARIOS = Object.fromEntries(
  createRange(MAX_LEVEL).map(index => [
    `level${index + 1}`,
    () => createLevelScenario(index + 1),
  ]),
);

/** The values of the preview's `scenario` query parameter. */
export const SCENARIOS = {
  empty: () => ({}),
  single: createSingleScenario,
  sample: createSampleScenario,
  longest: createLongestScenario,
  month: () => createHeavyUseScenario(30),
  large: () => createHeavyUseScenario(DECADE_DAY_COUNT),
  ...LEVEL_SCENARIOS,
  newerSchema: () => ({ schemaVersion: 999 }),
};
