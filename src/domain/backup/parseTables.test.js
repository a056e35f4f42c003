import { SCENARIOS } from '../../../dev/scenarios';
import { buildBackupText } from '../../../test/backupData';
import { COLUMNS_BY_TABLE, TABLE_NAMES } from '../../database/tables';
import { parseTables } from './parseTables';
import { RULES_BY_TABLE } from './tableRules';

const TABLES = JSON.parse(buildBackupText(SCENARIOS.sample())).records;

const editFirstRow = (table, changes) => {
  const [firstRow, ...otherRows] = TABLES[table];
  return { ...TABLES, [table]: [{ ...firstRow, ...changes }, ...otherRows] };
};

const copyFirstRow = (table, changes) => ({
  ...TABLES,
  [table]: [...TABLES[table], { ...TABLES[table][0], ...changes }],
});

describe.each(TABLE_NAMES)('the table %s', table => {
  test('has a rule for each database column', () => {
    const expectedFields = COLUMNS_BY_TABLE[table].map(column =>
      column === 'photoUri' ? 'photo' : column,
    );

    expect(Object.keys(RULES_BY_TABLE[table]).sort()).toEqual(
      expectedFields.sort(),
    );
  });

  test('is damaged if it is missing', () => {
    expect(parseTables({ ...TABLES, [table]: undefined })).toEqual({
      damagedTable: table,
    });
  });

  test('is damaged if a row is repeated', () => {
    expect(parseTables(copyFirstRow(table))).toEqual({ damagedTable: table });
  });
});

test.each([[null], ['Trash day'], [7], [[]]])('rejects the row %j', row => {
  expect(parseTables({ ...TABLES, notes: [row] })).toEqual({
    damagedTable: 'notes',
  });
});

test.each(['doseTicks', 'routineTicks'])(
  'rejects a second tick of the same box and date in %s',
  table => {
    expect(parseTables(copyFirstRow(table, { id: 'other' }))).toEqual({
      damagedTable: table,
    });
  },
);

test.each([
  ['people', { name: ' ' }],
  ['people', { relationship: 'x'.repeat(41) }],
  ['people', { id: 'a\0b' }],
  ['people', { photo: '../rosa.jpg' }],
  ['objectPlaces', { updatedAt: 'January 2, 2027' }],
  ['medications', { times: ['8 AM'] }],
  ['medications', { showOnToday: 'false' }],
  ['doseTicks', { medicationId: 'constructor' }],
  ['doseTicks', { doseTime: '24:00' }],
  ['appointments', { startsAt: '2027-02-30T10:30' }],
  ['emergencyContacts', { phone: 'Call Rosa' }],
  ['emergencyContacts', { order: 0.5 }],
  ['routineItems', { category: 'toString' }],
  ['routineTicks', { itemId: '__proto__' }],
  ['gameLevels', { level: 11 }],
  ['gameLevels', { recentAccuracies: [1, 1, 1, 1, 1, 1] }],
  ['sessions', { lengthMin: 6 }],
  ['gameResults', { gameId: 'chess' }],
  ['gameResults', { sessionId: 'unknown' }],
  ['gameResults', { accuracy: 1.01 }],
  ['gameResults', { durationSec: -1 }],
])('rejects a row of %s with %j', (table, changes) => {
  expect(parseTables(editFirstRow(table, changes))).toEqual({
    damagedTable: table,
  });
});

test.each([
  ['people', 'useInGames', true],
  ['people', 'photo', null],
  ['objectPlaces', 'lastAskedAt', null],
  ['medications', 'showOnToday', false],
  ['routineItems', 'active', true],
  ['gameLevels', 'recentAccuracies', []],
  ['sessions', 'gamesCompleted', 0],
  ['gameResults', 'sessionId', null],
])('gives a missing %s.%s the default %j', (table, field, expectedValue) => {
  const { records } = parseTables(editFirstRow(table, { [field]: undefined }));

  expect(records[table][0][field]).toEqual(expectedValue);
});

test('drops unknown tables and fields', () => {
  const tables = editFirstRow('people', { photoUri: '../database', age: 80 });

  expect(parseTables({ ...tables, sqlite_master: [{}] })).toEqual({
    records: TABLES,
  });
});
