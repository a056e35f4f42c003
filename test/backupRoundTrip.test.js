import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { SCENARIOS } from '../dev/scenarios';
import { readSettings } from '../src/operations/settings';
import {
  readTablesWithPhotos,
  restoreBackupFile,
  saveBackupFile,
} from './backupData';
import { prefixEntries } from './backupFiles';
import { createTestStore } from './createTestServices';
import { scenarioArbitrary } from './scenarioArbitrary';

/** Saves `scenario` on one device and restores it on a new one. */
const transferScenario = async (scenario, { limits, rewriteEntries } = {}) => {
  const source = await createTestStore(scenario);
  const target = await createTestStore();
  const { bytes } = await saveBackupFile(source, { limits });
  await restoreBackupFile(
    target,
    rewriteEntries ? zipSync(rewriteEntries(unzipSync(bytes))) : bytes,
  );
  return {
    target,
    tables: await readTablesWithPhotos(target),
    expectedTables: await readTablesWithPhotos(source),
  };
};

const rewriteAsWindowsText = ([path, bytes]) => {
  if (!path.endsWith('.json')) {
    return [path, bytes];
  }
  const text = JSON.stringify(JSON.parse(strFromU8(bytes)), null, '\t');
  return [path, strToU8(`\uFEFF${text}\n`.replaceAll('\n', '\r\n'))];
};

test('reproduces any data set, at any page size', () =>
  fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      fc.integer({ min: 1, max: 5 }),
      async (scenario, recordsPerPage) => {
        const { tables, expectedTables } = await transferScenario(scenario, {
          limits: { recordsPerPage },
        });

        expect(tables).toEqual(expectedTables);
      },
    ),
    { numRuns: 15 },
  ));

test.each(['empty', 'longest'])('reproduces the %s scenario', async name => {
  const { tables, expectedTables } = await transferScenario(SCENARIOS[name]());

  expect(tables).toEqual(expectedTables);
});

test('carries the settings to a new phone', async () => {
  const settings = {
    defaultLengthMin: 10,
    reminderTime: '08:15',
    textScale: 1.6,
    highContrast: true,
    gentlePace: true,
    simplified: true,
    voiceGuidance: true,
    setupHidden: true,
  };

  const { target } = await transferScenario({ settings });

  expect(readSettings(target.services)).toMatchObject(settings);
});

test.each([
  [
    'compressed again by macOS',
    entries => ({
      'Rosa’s copy/': new Uint8Array(),
      'Rosa’s copy/.DS_Store': strToU8('Bud1'),
      'Rosa’s copy/photos/.DS_Store': strToU8('Bud1'),
      ...prefixEntries('Rosa’s copy/', entries),
      '__MACOSX/Rosa’s copy/._manifest.json': strToU8('Mac OS X'),
    }),
  ],
  [
    'compressed again in another order',
    entries => Object.fromEntries(Object.entries(entries).reverse()),
  ],
  [
    'saved again by a Windows editor',
    entries =>
      Object.fromEntries(Object.entries(entries).map(rewriteAsWindowsText)),
  ],
])('reproduces a backup that was %s', async (_, rewriteEntries) => {
  const { tables, expectedTables } = await transferScenario(
    SCENARIOS.sample(),
    {
      rewriteEntries,
    },
  );

  expect(tables).toEqual(expectedTables);
});
