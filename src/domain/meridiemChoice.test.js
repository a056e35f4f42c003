import { chooseMeridiem, createTimeEntry, parseTimeEntry } from './timeEntry';

test.each([
  ['00:30', 'PM', '12:30'],
  ['12:30', 'PM', '12:30'],
  ['12:30', 'AM', '00:30'],
])('%s with %s chosen is %s', (localTime, meridiem, expectedTime) => {
  const entry = chooseMeridiem(createTimeEntry(localTime), meridiem);

  expect(parseTimeEntry(entry)).toEqual({ value: expectedTime });
});
