import { buildMedication } from '../../../dev/scenarios/records';
import { compareMedications } from '../../domain/backup/compareMedications';
import { describeMedicationChanges } from './describeMedicationChanges';

const STORED = buildMedication({
  frequency: 'asNeeded',
  times: [],
  photoUri: 3,
});

test.each([
  [{ dose: '250 mg' }, ['500 mg\nAs needed', '250 mg\nAs needed']],
  [
    { name: 'Aspirin' },
    ['Metformin\n500 mg\nAs needed', 'Aspirin\n500 mg\nAs needed'],
  ],
  [{ notes: 'With food', photoUri: 7 }, ['Its notes and photo will change.']],
  [
    { dose: '', notes: 'With food' },
    ['500 mg\nAs needed', 'As needed', 'Its notes will change too.'],
  ],
  [{ photoUri: null }, ['Its photo will be removed.']],
  [{ startDate: '2026-05-01' }, ['Its details will change.']],
])('describes the change %j', (changes, expectedTexts) => {
  const comparison = compareMedications([STORED], [{ ...STORED, ...changes }]);

  const [group] = describeMedicationChanges(comparison, '2027-01-08');

  expect(group.changes[0].details.map(detail => detail.text)).toEqual(
    expectedTexts,
  );
});
