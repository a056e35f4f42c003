// Builds and edits backup files without the code that saves them.
import fs from 'node:fs';
import path from 'node:path';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { TABLE_NAMES } from '../src/domain/records';

const HEADER = { format: 'memory-porch-backup', formatVersion: 2 };

export const readFixture = relativePath =>
  fs.readFileSync(path.join(__dirname, 'fixtures', relativePath));

export const encodeJson = content => strToU8(JSON.stringify(content));

export const encodeDocument = content => encodeJson({ ...HEADER, ...content });

/** Returns the bytes by path of a scenario's backup, dated January 2, 2027. */
export const buildBackupEntries = ({
  settings = {},
  records = {},
  photos = {},
} = {}) => {
  const tables = TABLE_NAMES.filter(table => table in records);
  const manifest = {
    createdDate: '2027-01-02',
    pageCount: tables.length,
    settings,
  };
  return Object.fromEntries([
    ['manifest.json', encodeDocument(manifest)],
    ...tables.map((table, index) => [
      `records/${index + 1}.json`,
      encodeDocument({ records: { [table]: records[table] } }),
    ]),
    ...Object.entries(photos).map(([name, content]) => [
      `photos/${name}`,
      new Uint8Array(Buffer.from(content, 'base64')),
    ]),
  ]);
};

export const buildBackupFile = scenario =>
  zipSync(buildBackupEntries(scenario));

export const prefixEntries = (prefix, entries) =>
  Object.fromEntries(
    Object.entries(entries).map(([name, bytes]) => [prefix + name, bytes]),
  );

export const readArchiveJson = (bytes, entryPath) =>
  JSON.parse(strFromU8(unzipSync(bytes)[entryPath]));
