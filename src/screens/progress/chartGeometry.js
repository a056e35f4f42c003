// `bounds` is `{ left, right, top, bottom }` in SVG coordinates.
import { MAX_DOMAIN_SCORE, WINDOW_DAY_COUNT } from '../../constants/progress';
import { countDaysBetween } from '../../utils/dates';

export const calculateScoreY = (score, { top, bottom }) =>
  bottom - ((bottom - top) * score) / MAX_DOMAIN_SCORE;

const calculateDayX = (dayIndex, { left, right }) =>
  left + ((right - left) * dayIndex) / (WINDOW_DAY_COUNT - 1);

/** Returns `{ x, y }` per daily score. The window spans the width of `bounds`. */
export const calculatePoints = (dailyScores, startDate, bounds) =>
  dailyScores.map(({ date, score }) => ({
    x: calculateDayX(countDaysBetween(startDate, date), bounds),
    y: calculateScoreY(score, bounds),
  }));

/** Returns the outline of the area under `points`, which must not be empty. */
export const calculateAreaPoints = (points, { bottom }) => [
  { x: points[0].x, y: bottom },
  ...points,
  { x: points.at(-1).x, y: bottom },
];

export const formatPoints = points =>
  points.map(({ x, y }) => `${x},${y}`).join(' ');
