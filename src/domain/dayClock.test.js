import { getGreeting } from './dayClock';

test.each([
  ['00:00', "It's nighttime"],
  ['04:59', "It's nighttime"],
  ['05:00', 'Good morning'],
  ['11:59', 'Good morning'],
  ['12:00', 'Good afternoon'],
  ['16:59', 'Good afternoon'],
  ['17:00', 'Good evening'],
  ['23:59', 'Good evening'],
])('the greeting at %s is "%s"', (time, expected) => {
  expect(getGreeting(time)).toBe(expected);
});
