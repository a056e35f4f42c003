import {
  buildGameLevel,
  buildGameResult,
  buildMedication,
  buildNote,
  buildPerson,
  buildRoutineItem,
  buildRoutineTick,
  buildSession,
} from '../../../dev/scenarios/records';
import { createRecordValidator } from './createRecordValidator';
import { parseTables } from './parseTables';

const NOTE = buildNote();
const SESSION = buildSession();
const ITEM = buildRoutineItem();

/** Parses and validates the `records` of each page, and returns their tables. */
const readPages = (...pages) => {
  const validateRecords = createRecordValidator();
  const tables = pages.flatMap(records =>
    parseTables({ formatVersion: 2, records }),
  );
  tables.forEach(({ table, records }) => validateRecords(table, records));
  return tables;
};

test('gives a missing or null field its default', () => {
  const person = buildPerson({ notes: undefined, useInGames: null });

  const [{ records }] = readPages({ people: [person] });

  expect(records).toEqual([{ ...person, notes: '', useInGames: true }]);
});

test('ignores unknown fields', () => {
  const row = JSON.parse(
    JSON.stringify(NOTE).replace('{', '{"__proto__":{"a":1},"rowid":7,'),
  );

  expect(readPages({ notes: [row] })[0].records).toStrictEqual([NOTE]);
});

test.each([[null], [7], ['notes'], [{}], [{ notes: [], sqlite_master: [] }]])(
  'refuses the records %j',
  records => {
    expect(() => readPages(records)).toThrow('status=damaged');
  },
);

test.each([
  ['notes', 'is no array', { 0: NOTE }],
  ['notes', 'has a null row', [NOTE, null]],
  ['notes', 'repeats an id', [NOTE, NOTE]],
  [
    'people',
    'has a text over its limit',
    [buildPerson(), buildPerson({ name: 'x'.repeat(61) })],
  ],
  ['people', 'has a path as a photo', [buildPerson({ photoUri: '../a.jpg' })]],
  [
    'medications',
    'has an interval without a start',
    [buildMedication({ frequency: 'interval', intervalDays: 2 })],
  ],
  [
    'gameLevels',
    'repeats a game',
    [buildGameLevel(), buildGameLevel({ level: 2 })],
  ],
  [
    'gameResults',
    'names an unknown session',
    [buildGameResult(), buildGameResult({ sessionId: 'constructor' })],
  ],
])('refuses a table of %s that %s', (table, _, rows) => {
  expect(() => readPages({ [table]: rows })).toThrow(`damagedPart=${table}`);
});

test('refuses a second tick of one item and date on a later page', () => {
  const buildPage = () => ({
    routineTicks: [buildRoutineTick({ itemId: ITEM.id })],
  });

  expect(() =>
    readPages({ routineItems: [ITEM] }, buildPage(), buildPage()),
  ).toThrow('damagedPart=routineTicks');
});

test('accepts a reference to an earlier page', () => {
  const gameResults = [buildGameResult({ sessionId: SESSION.id })];

  expect(
    readPages({ sessions: [SESSION] }, { gameResults })[1].records,
  ).toEqual(gameResults);
});
