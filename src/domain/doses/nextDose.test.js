import { buildDoseTick, buildMedication } from '../../../dev/scenarios/records';
import { setClock } from '../../../test/doseStore';
import { findNextDoseDateTime } from './nextDose';

const METFORMIN = buildMedication({ times: ['08:00', '14:00', '20:00'] });

describe('the next dose', () => {
  const NIGHT_TABLET = buildMedication({ name: 'Levodopa', times: ['00:30'] });

  test.each([
    ['00:10', '2027-01-09T00:30'],
    ['00:31', '2027-01-09T08:00'],
  ])('at %s is at %s', (time, expected) => {
    expect(
      findNextDoseDateTime(
        [METFORMIN, NIGHT_TABLET],
        [],
        setClock(`2027-01-09T${time}`),
      ),
    ).toBe(expected);
  });

  test.each([
    ['its own record', NIGHT_TABLET],
    ['a deleted record', { ...NIGHT_TABLET, id: 'deleted' }],
  ])('is never one that was ticked under %s', (_, medication) => {
    const clock = setClock('2027-01-09T00:10');

    expect(
      findNextDoseDateTime([NIGHT_TABLET], [buildDoseTick(medication)], clock),
    ).toBe('2027-01-10T00:30');
  });
});
