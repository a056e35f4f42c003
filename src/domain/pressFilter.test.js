import fc from 'fast-check';
import { createPressFilter } from './pressFilter';

const buildPress = fields => ({
  x: 100,
  y: 100,
  timeMs: 0,
  debounce: 'standard',
  controlId: 'first',
  ...fields,
});

const filterPresses = presses => {
  const { acceptPress } = createPressFilter();
  return presses.map(press => acceptPress(buildPress(press)));
};

test.each([
  ['standard', 699, false],
  ['standard', 700, true],
  ['cell', 699, false],
  ['cell', 700, true],
  ['call', 1199, false],
  ['call', 1200, true],
  ['confirm', 415, false],
  ['confirm', 1199, false],
  ['confirm', 1200, true],
  ['none', 1, true],
])(
  'a new %s control under the finger accepts a press after %i ms: %s',
  (debounce, timeMs, expected) => {
    const secondPress = { debounce, timeMs, controlId: 'second' };

    expect(filterPresses([{}, secondPress])).toEqual([true, expected]);
  },
);

test.each([
  [{ x: 124, y: 132 }, false],
  [{ x: 125, y: 132 }, true],
  [{ x: 100, y: 59 }, true],
])('an immediate press at %j is over 40 pt away: %s', (position, expected) => {
  expect(filterPresses([{}, position])).toEqual([true, expected]);
});

test('accepts every press without coordinates', () => {
  const press = { x: undefined, y: undefined };

  expect(filterPresses([press, press])).toEqual([true, true]);
});

test('an ignored press does not extend the standard interval', () => {
  const presses = [0, 400, 800].map(timeMs => ({ timeMs }));

  expect(filterPresses(presses)).toEqual([true, false, true]);
});

test('repeated tapping on Call gets through', () => {
  const presses = [0, 400, 800, 1200].map(timeMs => ({
    debounce: 'call',
    timeMs,
  }));

  expect(filterPresses(presses)).toEqual([true, false, false, true]);
});

test('repeated tapping never confirms', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 1199 })), gapsMs => {
      let timeMs = 0;
      const repeats = gapsMs.map(gapMs => ({
        debounce: 'confirm',
        timeMs: (timeMs += gapMs),
      }));

      expect(filterPresses([{}, ...repeats]).slice(1)).not.toContain(true);
    }),
    { examples: [[[180, 164]]] },
  );
});

test.each([
  ['an adjacent cell', 299, 'second', false],
  ['an adjacent cell', 300, 'second', true],
  ['the same cell', 699, 'first', false],
])('filters %s after %i ms', (_, timeMs, controlId, expected) => {
  const presses = [
    { debounce: 'cell' },
    { debounce: 'cell', x: 120, timeMs, controlId },
  ];

  expect(filterPresses(presses)).toEqual([true, expected]);
});

test.each(['standard', 'call', 'confirm'])(
  'endInterval lets the next %s press pass',
  debounce => {
    const { acceptPress, endInterval } = createPressFilter();
    acceptPress(buildPress());

    endInterval();

    expect(acceptPress(buildPress({ debounce }))).toBe(true);
  },
);
