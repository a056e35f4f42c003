import { describeGrowth } from './describeGrowth';

test.each([
  [1, { kind: 'tulip', stage: 1 }, 'Your tulips grew a little.'],
  [7, { kind: 'tulip', stage: 7 }, 'Your tulips came into bloom.'],
  [8, { kind: 'sunflower', stage: 1 }, 'Your sunflowers grew a little.'],
])('played date %i shows %j', (playedDayCount, plant, text) => {
  expect(describeGrowth(playedDayCount, true)).toMatchObject({ plant, text });
});

test('fills one of seven marks for each stage', () => {
  const { stageMarks } = describeGrowth(9, true);

  expect(stageMarks).toEqual([true, true, false, false, false, false, false]);
});

test('claims no growth on a date that was already played', () => {
  expect(describeGrowth(3, false).text).toBe('Your garden grows once a day.');
});
