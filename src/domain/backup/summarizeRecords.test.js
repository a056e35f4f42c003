import {
  buildGameResult,
  buildMedication,
  buildNote,
  buildPerson,
  buildRoutineItem,
} from '../../../dev/scenarios/records';
import { fillTables } from '../../../test/backupData';
import { formatSummary, summarizeRecords } from './summarizeRecords';

test('lists each kind that has records, with its count', () => {
  const records = fillTables({
    people: [buildPerson({ photoUri: 'anna.jpg' }), buildPerson()],
    medications: [buildMedication()],
  });

  expect(formatSummary(summarizeRecords(records))).toBe(
    '2 people, 1 photo and 1 medication',
  );
});

test('formats a single kind without a conjunction', () => {
  const records = fillTables({ notes: [buildNote()] });

  expect(formatSummary(summarizeRecords(records))).toBe('1 note');
});

test('omits removed routine items and skipped games', () => {
  const records = fillTables({
    routineItems: [buildRoutineItem({ active: false })],
    gameResults: [buildGameResult({ skipped: true })],
  });

  expect(summarizeRecords(records)).toEqual([]);
});
