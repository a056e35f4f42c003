import { normalizeSpaces, setClock } from '../../../../test/doseStore';
import { formatDoseNotes, formatGroupTitle, formatNextDose } from './labels';

test.each([
  ['08T09:41', '08T22:00', '10:00 PM'],
  ['08T09:41', '09T00:30', '12:30 AM, Saturday'],
  ['09T02:10', '08T09:00', '9:00 AM, yesterday'],
  ['09T02:10', '08T22:00', '10:00 PM, last night'],
  ['09T03:40', '09T04:30', '4:30 AM, Saturday'],
])(
  'on January %s the group of %s is "%s"',
  (clockTime, groupTime, expected) => {
    const clock = setClock(`2027-01-${clockTime}`);

    expect(
      normalizeSpaces(formatGroupTitle(`2027-01-${groupTime}`, clock)),
    ).toBe(expected);
  },
);

test.each([
  ['2027-01-09T04:30', 'Next: 4:30 AM, in the morning'],
  ['2027-01-09T18:00', 'Next: 6:00 PM, in the evening'],
  ['2027-01-09T22:00', 'Next: 10:00 PM, at night'],
  ['2027-01-15T07:00', 'Next: Friday, January 15 at 7:00 AM'],
])(
  'on Saturday at 2:10 AM a next dose at %s reads "%s"',
  (dateTime, expected) => {
    expect(
      normalizeSpaces(formatNextDose(dateTime, setClock('2027-01-09T02:10'))),
    ).toBe(expected);
  },
);

test('notes of 240 characters stay whole', () => {
  const notes = 'With water. '.repeat(20);

  expect(formatDoseNotes(notes)).toBe(notes);
});

test('longer notes end at a whole word and say where the rest is', () => {
  const start = `${'a'.repeat(230)} Up to`;

  expect(formatDoseNotes(`${start} 1000 mg`)).toBe(
    `${start}…\nThe rest is under Health.`,
  );
});
