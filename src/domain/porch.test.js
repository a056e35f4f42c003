import { isPorchVisible } from './porch';

test.each([
  [{ textScale: 1.3 }, true],
  [{ textScale: 1.35 }, false],
  [{ textScale: 1, isHighContrast: true }, false],
  [{ textScale: 1, isShortScreen: true }, false],
])('isPorchVisible(%j) is %s', (appearance, expected) => {
  expect(isPorchVisible(appearance)).toBe(expected);
});
