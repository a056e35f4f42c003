import fc from 'fast-check';
import {
  chooseMeridiem,
  createTimeEntry,
  parseTimeEntry,
  stepHour,
  stepMinute,
} from './timeEntry';

const typeHour = (entry, hourText) => ({ ...entry, hourText });

test('every time survives the picker unchanged', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^([01]\d|2[0-3]):[0-5]\d$/), time => {
      expect(parseTimeEntry(createTimeEntry(time))).toEqual({ value: time });
    }),
  );
});

test.each([
  ['18', '08:30', '18:30'],
  ['00', '20:30', '00:30'],
  [' 09 ', '20:30', '21:30'],
])('typing the hour %j over %s gives %s', (hourText, time, value) => {
  expect(parseTimeEntry(typeHour(createTimeEntry(time), hourText))).toEqual({
    value,
  });
});

test('choosing AM with the hour "22" gives 10 AM', () => {
  const entry = typeHour(createTimeEntry('08:00'), '22');

  expect(parseTimeEntry(chooseMeridiem(entry, 'AM'))).toEqual({
    value: '10:00',
  });
});

test('stepping the hour "22" with AM chosen gives 11 PM', () => {
  const entry = typeHour(createTimeEntry('08:00'), '22');

  expect(parseTimeEntry(stepHour(entry, 1))).toEqual({ value: '23:00' });
});

test.each(['', '24', '8.5', '-1', 'eight'])(
  'the hour %j gets a message',
  hourText => {
    expect(
      parseTimeEntry(typeHour(createTimeEntry('08:00'), hourText)),
    ).toEqual({ error: 'Please enter an hour from 1 to 12.' });
  },
);

test.each([
  ['08:07', 1, '08:10'],
  ['08:07', -1, '08:05'],
  ['08:55', 1, '08:00'],
  ['08:00', -1, '08:55'],
])('stepping the minute of %s by %i gives %s', (time, direction, value) => {
  expect(parseTimeEntry(stepMinute(createTimeEntry(time), direction))).toEqual({
    value,
  });
});

test.each([
  ['11:00', 1, '12:00'],
  ['12:00', -1, '11:00'],
  ['23:00', 1, '00:00'],
])('stepping the hour of %s by %i gives %s', (time, direction, value) => {
  expect(parseTimeEntry(stepHour(createTimeEntry(time), direction))).toEqual({
    value,
  });
});
