import { getLongestWordLength } from './wordWidth';

test.each([
  ['Penicillin Sulfa', 10],
  ['Penicillin\nSulfa', 10],
  ['500\u00A0mg', 6],
])('the longest word of %j has %d characters', (text, expected) => {
  expect(getLongestWordLength(text)).toBe(expected);
});
