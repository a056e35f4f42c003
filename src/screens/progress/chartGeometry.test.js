import fc from 'fast-check';
import { addLocalDays } from '../../utils/dates';
import { calculateAreaPoints, calculatePoints } from './chartGeometry';

const START_DATE = '2026-12-10';
const BOUNDS = { left: 10, right: 300, top: 20, bottom: 220 };

test('maps the edges of the window and of the score range to the bounds', () => {
  const dailyScores = [
    { date: START_DATE, score: 0 },
    { date: '2027-01-08', score: 100 },
  ];

  expect(calculatePoints(dailyScores, START_DATE, BOUNDS)).toEqual([
    { x: 10, y: 220 },
    { x: 300, y: 20 },
  ]);
});

test('positions a point in proportion to its date and score', () => {
  fc.assert(
    fc.property(fc.nat(29), fc.nat(100), (dayIndex, score) => {
      const date = addLocalDays(START_DATE, dayIndex);

      expect(calculatePoints([{ date, score }], START_DATE, BOUNDS)).toEqual([
        { x: 10 + 10 * dayIndex, y: 220 - 2 * score },
      ]);
    }),
  );
});

test('closes the area at the bottom, under the first and last points', () => {
  const points = [
    { x: 40, y: 60 },
    { x: 90, y: 30 },
  ];

  expect(calculateAreaPoints(points, BOUNDS)).toEqual([
    { x: 40, y: 220 },
    ...points,
    { x: 90, y: 220 },
  ]);
});
