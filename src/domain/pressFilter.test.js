import { createPressFilter } from './pressFilter';

const FIRST_PRESS = { x: 100, y: 100, timeMs: 0 };

test.each([
  [
    'rejects a near press within 300 ms',
    { x: 120, y: 130, timeMs: 300 },
    false,
  ],
  ['accepts a near press after 300 ms', { x: 100, y: 100, timeMs: 301 }, true],
  ['accepts a press over 40 pt away', { x: 130, y: 130, timeMs: 50 }, true],
  ['accepts a press without coordinates', { timeMs: 50 }, true],
])('%s', (_, press, expected) => {
  const acceptPress = createPressFilter();
  acceptPress(FIRST_PRESS);

  expect(acceptPress(press)).toBe(expected);
});

test('a rejected press does not extend the interval', () => {
  const acceptPress = createPressFilter();
  acceptPress(FIRST_PRESS);
  acceptPress({ ...FIRST_PRESS, timeMs: 200 });

  expect(acceptPress({ ...FIRST_PRESS, timeMs: 400 })).toBe(true);
});
