import { canFitScenery, isPorchVisible } from './porch';

test.each([
  [{ textScale: 1.3 }, true],
  [{ textScale: 1.35 }, false],
  [{ textScale: 1, isHighContrast: true }, false],
  [{ textScale: 1, isShortScreen: true }, false],
])('isPorchVisible(%j) is %s', (appearance, expected) => {
  expect(isPorchVisible(appearance)).toBe(expected);
});

test.each([
  [1, ['finished', 'now', 'upcoming'], true],
  [1, ['finished', 'finished', 'now'], false],
  [1.3, ['now', 'upcoming'], true],
  [1.3, ['past', 'now'], false],
  [1.3, ['finished', 'upcoming'], false],
  [1.3, ['finished', 'finished', 'finished'], true],
])(
  'on an 844 pt phone at scale %d, the dose groups %j leave room for scenery: %s',
  (textScale, statuses, expected) => {
    const doseGroups = statuses.map(status => ({ status }));

    expect(
      canFitScenery({
        doseGroups,
        safeAreaHeight: 844 - 47 - 34,
        textScale,
      }),
    ).toBe(expected);
  },
);
