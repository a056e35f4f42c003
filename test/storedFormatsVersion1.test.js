// The fixtures hold one data set as release 1.0.0 stored it. Users still have
// such data, so never edit them: add a directory for a new version.
import { readSettings } from '../src/operations/settings';
import {
  openBackupFile,
  readTablesWithPhotos,
  restoreBackupFile,
} from './backupData';
import { encodeJson, readFixture } from './backupFiles';
import { createTestStore } from './createTestServices';
import { startFixtureDevice } from './fixtureDevices';

const BACKUP_FILE = readFixture('v1/backup.json');
const CONTENT = JSON.parse(BACKUP_FILE);
const RECORDS = CONTENT.records;
const SETTINGS = JSON.parse(readFixture('v1/settings.json'));
const photos = {
  '7c9e6679-7425-40de-844b-e07fc1f90ae7.jpg': RECORDS.people[0].photo,
};

const copyFirstRow = (table, changes) => ({ ...RECORDS[table][0], ...changes });

// Together with the fixture, these rows meet each rule of the migration.
const EXTRA_RECORDS = {
  medications: [
    copyFirstRow('medications', {
      id: 'hidden',
      name: 'Alendronate',
      showOnToday: false,
    }),
    copyFirstRow('medications', { id: 'untimed', times: [] }),
  ],
  doseTicks: [copyFirstRow('doseTicks', { id: 'old', medicationId: 'hidden' })],
  gameLevels: Object.entries({
    wordRecall: 1,
    numberSequence: 4,
    patternRecognition: 7,
    colorSequence: 10,
    categorySort: 9,
  }).map(([gameId, level]) => ({ gameId, level, recentAccuracies: [0.5] })),
};

const formatSqlValue = value =>
  typeof value === 'object' || typeof value === 'string'
    ? `'${Array.isArray(value) ? JSON.stringify(value) : value}'`
    : value;

const startExtendedDevice = () => {
  const statements = Object.entries(EXTRA_RECORDS).flatMap(([table, rows]) =>
    rows.map(
      row =>
        `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.values(row).map(formatSqlValue)});`,
    ),
  );
  return startFixtureDevice('v1', { photos, extraSql: statements.join('') });
};

const replaceTables = tables =>
  encodeJson({ ...CONTENT, records: { ...RECORDS, ...tables } });

const restoreOnNewDevice = async bytes => {
  const context = await createTestStore();
  await restoreBackupFile(context, bytes);
  return context;
};

describe.each([
  ['database', () => startFixtureDevice('v1', { photos }), true],
  ['backup', () => restoreOnNewDevice(BACKUP_FILE), false],
])('a version 1 %s', (_, loadDevice, reminderEnabled) => {
  test('keeps every record and photo', async () => {
    const expectedRecords = JSON.parse(BACKUP_FILE, (key, value) =>
      ['showOnToday', 'keepWithDoses'].includes(key) ? undefined : value,
    ).records;

    expect(await readTablesWithPhotos(await loadDevice())).toMatchObject(
      expectedRecords,
    );
  });

  test('keeps its settings', async () => {
    const { services } = await loadDevice();

    expect(readSettings(services)).toMatchObject({
      ...SETTINGS,
      reminderEnabled,
    });
  });
});

test('migrates frequencies, tick names and the levels of the span games', async () => {
  const { readTables } = await startExtendedDevice();

  expect(await readTables()).toMatchObject({
    medications: [
      { frequency: 'daily' },
      { frequency: null, times: ['08:00', '18:00'] },
      { frequency: null },
    ],
    doseTicks: [
      { name: 'Metformin', dose: '' },
      { name: 'Alendronate', dose: '' },
    ],
    gameLevels: [
      { level: 2, recentAccuracies: [1, 0.8, 0.875] },
      ...[1, 2, 4, 5].map(level => ({ level, recentAccuracies: [] })),
      { level: 9, recentAccuracies: [0.5] },
    ],
  });
});

test('upgrades a backup to the same records as the migrated database', async () => {
  const tables = Object.entries(EXTRA_RECORDS).map(([table, rows]) => [
    table,
    [...RECORDS[table], ...rows],
  ]);

  const context = await restoreOnNewDevice(
    replaceTables(Object.fromEntries(tables)),
  );

  expect(await readTablesWithPhotos(context)).toEqual(
    await readTablesWithPhotos(await startExtendedDevice()),
  );
});

test.each([
  ['people', { name: ` ${'e\u0301'.repeat(60)}\0 ` }, { name: 'é'.repeat(60) }],
  [
    'people',
    { photo: '', photoUri: '../a', birthday: 'May' },
    { photoUri: null, birthday: null },
  ],
  ['notes', { body: 'a\r\nb\u200B' }, { body: 'a\nb' }],
  [
    'medications',
    { times: ['18:00', '08:00', '18:00'] },
    { times: ['08:00', '18:00'] },
  ],
  [
    'medications',
    { times: null, notes: undefined, showOnToday: null },
    { times: [], notes: '', frequency: null },
  ],
  ['emergencyContacts', { phone: '(202) 555-0143' }, { phone: '202 555 0143' }],
  [
    'emergencyContacts',
    { phone: '+ 44 (0) 20 7946 0958' },
    { phone: '+44 20 7946 0958' },
  ],
  [
    'emergencyContacts',
    { phone: '1 2 0 2 5 5 5 0 1 4 3' },
    { phone: '12025550143' },
  ],
])(
  'reads %s with %j as release 1.0.0 did',
  async (table, changes, expectedFields) => {
    const bytes = replaceTables({ [table]: [copyFirstRow(table, changes)] });

    const { readTables } = await restoreOnNewDevice(bytes);

    expect((await readTables())[table]).toMatchObject([expectedFields]);
  },
);

test.each([
  ['medications', { medications: undefined }],
  ['people', { people: [null] }],
  ['photos', { people: [copyFirstRow('people', { photo: '../a.jpg' })] }],
  ['doseTicks', { medications: [] }],
  [
    'emergencyContacts',
    {
      emergencyContacts: [
        copyFirstRow('emergencyContacts', { phone: '555-0143 555-0178' }),
      ],
    },
  ],
])(
  'names the %s of a damaged version 1 backup',
  async (damagedPart, tables) => {
    const result = await openBackupFile(
      await createTestStore(),
      replaceTables(tables),
    );

    expect(result).toEqual({ status: 'damaged', damagedPart });
  },
);
