import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import { listDoseRows } from './doseRows';

test('a medication that is ticked, deleted, added and ticked again lists both ticks', () => {
  const medication = buildMedication();
  const currentTick = buildDoseTick(medication);
  const deletedMedicationTick = buildDoseTick(buildMedication());

  const rows = listDoseRows(
    [medication],
    [deletedMedicationTick, currentTick],
    '2027-01-08',
  );

  expect(rows).toMatchObject([
    { medication, tick: currentTick },
    { medication: null, tick: deletedMedicationTick },
  ]);
});
