import { isNewBestSpan } from './scoring';

test.each([
  [6, 5, true],
  [5, 5, false],
  [null, 5, false],
  [3, null, false],
])('span %s after a best of %s is a new best: %s', (span, best, expected) => {
  expect(isNewBestSpan(span, best)).toBe(expected);
});
