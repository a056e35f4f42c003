import fc from 'fast-check';
import { SCENARIOS } from '../../../dev/scenarios';
import { buildBackupText } from '../../../test/backupData';
import { BACKUP_FORMAT_VERSION } from '../../constants/backup';
import { DEFAULT_SETTINGS } from '../../constants/settings';
import { parseBackup } from './parseBackup';

const BACKUP_TEXT = buildBackupText(SCENARIOS.single());

const editBackup = changes =>
  JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...changes });

test.each(['Shopping list', '%PDF-1.7', 'null', '[]', '{"format":"other"}'])(
  'reports %j as the wrong format',
  text => {
    expect(parseBackup(text)).toEqual({ status: 'wrongFormat' });
  },
);

test('reports a file that ends anywhere after its format as truncated', () => {
  const min = BACKUP_TEXT.indexOf(',');
  const max = BACKUP_TEXT.length - 1;

  fc.assert(
    fc.property(fc.integer({ min, max }), length => {
      expect(parseBackup(BACKUP_TEXT.slice(0, length))).toEqual({
        status: 'truncated',
      });
    }),
  );
});

test('refuses a file whose accented letters were re-saved as Latin-1', () => {
  const bytes = Buffer.from(BACKUP_TEXT.replace('Anna', 'José'), 'latin1');

  expect(parseBackup(bytes.toString())).toEqual({ status: 'wrongEncoding' });
});

test('accepts a stored replacement character', () => {
  const scenario = SCENARIOS.single();
  scenario.records.notes[0].body = '\uFFFD';

  expect(parseBackup(buildBackupText(scenario)).status).toBe('valid');
});

test('reports an empty file as truncated', () => {
  expect(parseBackup('')).toEqual({ status: 'truncated' });
});

test('reports a complete file with a syntax error as damaged', () => {
  const text = BACKUP_TEXT.replace('"Anna Lee"', 'Anna Lee');

  expect(parseBackup(text)).toEqual({ status: 'damaged' });
});

test('reports a newer version whatever its records hold', () => {
  const formatVersion = BACKUP_FORMAT_VERSION + 1;

  expect(parseBackup(editBackup({ formatVersion, records: 7 }))).toEqual({
    status: 'newerVersion',
  });
});

test.each([
  { formatVersion: 0 },
  { formatVersion: '2' },
  { createdDate: '2027-02-30' },
  { records: null },
])('reports a backup with %j as damaged', changes => {
  expect(parseBackup(editBackup(changes))).toEqual({ status: 'damaged' });
});

test('gives missing and invalid settings their defaults', () => {
  const text = editBackup({ settings: { textScale: 9, gentlePace: true } });

  expect(parseBackup(text).backup.settings).toEqual({
    ...DEFAULT_SETTINGS,
    gentlePace: true,
  });
});

test('ignores the keys __proto__ and constructor in every object', () => {
  const text = BACKUP_TEXT.replaceAll(
    '{',
    '{"__proto__":{"isPolluted":true},"constructor":1,',
  );

  const result = parseBackup(text);

  expect(result).toStrictEqual(parseBackup(BACKUP_TEXT));
  expect(result.backup.records.people[0].isPolluted).toBeUndefined();
});
