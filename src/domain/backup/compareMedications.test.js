import { buildMedication } from '../../../dev/scenarios/records';
import { compareMedications } from './compareMedications';

const METFORMIN = buildMedication();
const WARFARIN = buildMedication({ name: 'Warfarin', dose: '5 mg' });
const HALF_WARFARIN = buildMedication({ name: 'Warfarin', dose: '2.5 mg' });
const NO_CHANGES = { added: [], removed: [], changed: [] };

test('lists the added and the removed medications', () => {
  expect(compareMedications([METFORMIN], [WARFARIN])).toEqual({
    added: [WARFARIN],
    removed: [METFORMIN],
    changed: [],
  });
});

test.each([
  { name: 'Coumadin' },
  { dose: '3 mg' },
  { times: ['08:00', '18:00'] },
  { endDate: '2027-02-01' },
  { notes: 'With food' },
])('lists the change %j', changes => {
  const restored = { ...WARFARIN, ...changes };

  expect(
    compareMedications([METFORMIN, WARFARIN], [restored, METFORMIN]),
  ).toEqual({
    ...NO_CHANGES,
    changed: [
      { stored: WARFARIN, restored, changedFields: Object.keys(changes) },
    ],
  });
});

test('lists nothing for two amounts that were entered again', () => {
  const stored = [HALF_WARFARIN, WARFARIN].map(({ name, dose }) =>
    buildMedication({ name, dose, updatedAt: '2027-01-08T12:00:00.000Z' }),
  );

  expect(compareMedications(stored, [WARFARIN, HALF_WARFARIN])).toEqual(
    NO_CHANGES,
  );
});

test('lists a name that was entered again with another amount as changed', () => {
  const stored = { ...HALF_WARFARIN, name: 'warfarin' };

  expect(compareMedications([stored], [WARFARIN])).toMatchObject({
    ...NO_CHANGES,
    changed: [{ stored, restored: WARFARIN }],
  });
});

test('lists a second amount that the backup lacks as removed', () => {
  expect(compareMedications([HALF_WARFARIN, WARFARIN], [WARFARIN])).toEqual({
    ...NO_CHANGES,
    removed: [HALF_WARFARIN],
  });
});
