import fc from 'fast-check';
import { SCENARIOS } from '../dev/scenarios';
import { saveBackup } from '../src/operations/saveBackup';
import { readSettings } from '../src/operations/settings';
import { readTablesWithPhotos, restoreBackupText } from './backupData';
import { createTestStore } from './createTestServices';
import { scenarioArbitrary } from './scenarioArbitrary';

/** Saves `scenario` on one device and restores it on another that has other data. */
const transferScenario = async (scenario, rewriteText = text => text) => {
  const source = await createTestStore(scenario);
  const target = await createTestStore(SCENARIOS.sample());
  await source.store.dispatch(saveBackup({ includesPhotos: true }));
  const [{ text }] = source.device.savedDocuments;
  await restoreBackupText(target, rewriteText(text));
  return { source, target };
};

const indentText = (text, indent) =>
  JSON.stringify(JSON.parse(text), null, indent);

test('reproduces any data set, with the reminder off', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const { source, target } = await transferScenario(scenario);

      expect(await readTablesWithPhotos(target)).toEqual(
        await readTablesWithPhotos(source),
      );
      expect(readSettings(target.services)).toEqual({
        ...readSettings(source.services),
        reminderEnabled: false,
      });
    }),
  ));

test.each(['empty', 'longest', 'large'])(
  'reproduces the %s scenario',
  async name => {
    const { source, target } = await transferScenario(SCENARIOS[name]());

    expect(await readTablesWithPhotos(target)).toEqual(
      await readTablesWithPhotos(source),
    );
  },
);

test.each([
  ['a byte-order mark', text => `\uFEFF${text}`],
  [
    'CRLF line ends',
    text => `${indentText(text, 2)}\n`.replaceAll('\n', '\r\n'),
  ],
  ['tab indentation', text => indentText(text, '\t')],
  ['four-space indentation', text => indentText(text, 4)],
])(
  'reproduces a backup that was saved again with %s',
  async (_, rewriteText) => {
    const { source, target } = await transferScenario(
      SCENARIOS.sample(),
      rewriteText,
    );

    expect(await readTablesWithPhotos(target)).toEqual(
      await readTablesWithPhotos(source),
    );
  },
);
