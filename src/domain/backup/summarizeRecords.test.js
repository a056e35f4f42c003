import {
  buildGameResult,
  buildMedication,
  buildPerson,
  buildRoutineItem,
} from '../../../dev/scenarios/records';
import { fillTables } from '../../../test/backupData';
import { summarizeRecords } from './summarizeRecords';

test('lists each kind that has records, with its count', () => {
  const records = fillTables({
    people: [buildPerson({ photoUri: 'anna.jpg' }), buildPerson()],
    medications: [buildMedication()],
  });

  expect(summarizeRecords(records)).toEqual([
    { kind: 'people', text: '2 people' },
    { kind: 'photos', text: '1 photo' },
    { kind: 'medications', text: '1 medication' },
  ]);
});

test('omits removed routine items and skipped games', () => {
  const records = fillTables({
    routineItems: [buildRoutineItem({ active: false })],
    gameResults: [buildGameResult({ skipped: true })],
  });

  expect(summarizeRecords(records)).toEqual([]);
});
