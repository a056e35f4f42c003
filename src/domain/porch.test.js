import { hasRoomForScenery, isPorchVisible } from './porch';

test.each([
  [{ textScale: 1.3 }, true],
  [{ textScale: 1.35 }, false],
  [{ textScale: 1, isHighContrast: true }, false],
  [{ textScale: 1, isShortScreen: true }, false],
])('isPorchVisible(%j) is %s', (appearance, expected) => {
  expect(isPorchVisible(appearance)).toBe(expected);
});

test.each([
  [1, [['ticked', 'open', 'open'], ['open']], true],
  [1, [['ticked', 'ticked', 'open']], false],
  [1, [['ticked', 'ticked'], ['open']], true],
  [1, [['ticked'], ['ticked'], ['open']], false],
  [1.3, [['open', 'open']], true],
  [1.3, [['ticked', 'open']], false],
  [1.3, [['ticked'], ['ticked'], ['ticked']], true],
])(
  'on an 844 pt phone at scale %d, the doses %j leave room for scenery: %s',
  (textScale, groupStates, expected) => {
    const doseGroups = groupStates.map(states => ({
      rows: states.map(state => ({ tick: state === 'ticked' ? {} : null })),
    }));

    expect(
      hasRoomForScenery({
        doseGroups,
        safeAreaHeight: 844 - 47 - 34,
        textScale,
      }),
    ).toBe(expected);
  },
);
