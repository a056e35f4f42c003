import { buildDoseTick, buildMedication } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { loadMedicationList } from './doses';

test.each([
  ['no tick', false, []],
  ["a deleted medication's tick", true, [buildDoseTick(buildMedication())]],
])(
  'with %s, an empty medication list has a history: %s',
  async (_, expected, doseTicks) => {
    const { runQuery } = await createTestStore({ records: { doseTicks } });

    expect((await runQuery(loadMedicationList)).hasTicks).toBe(expected);
  },
);
