import { MAX_LEVEL, MIN_LEVEL } from '../constants/games';
import { sumBy } from '../utils/arrays';

export const HISTORY_LENGTH = 5;
const WINDOW_LENGTH = 3;
const PROMOTION_THRESHOLD = 0.85;
const DEMOTION_THRESHOLD = 0.5;
// In floating point, the mean of 0.6, 0.7 and 0.2 is just under 0.5.
const TOLERANCE = 1e-9;

const LEVEL_CHANGES_BY_DIRECTION = { harder: 2, easier: -2 };

const clampLevel = level => Math.min(Math.max(level, MIN_LEVEL), MAX_LEVEL);

const calculateLevelChange = accuracies => {
  if (accuracies.length < WINDOW_LENGTH) {
    return 0;
  }
  const mean =
    sumBy(accuracies.slice(-WINDOW_LENGTH), accuracy => accuracy) /
    WINDOW_LENGTH;
  if (mean >= PROMOTION_THRESHOLD - TOLERANCE) {
    return 1;
  }
  return mean < DEMOTION_THRESHOLD - TOLERANCE ? -1 : 0;
};

export const applyAccuracy = (gameLevel, accuracy) => {
  const recentAccuracies = [...gameLevel.recentAccuracies, accuracy].slice(
    -HISTORY_LENGTH,
  );
  const level = gameLevel.level + calculateLevelChange(recentAccuracies);
  return { level: clampLevel(level), recentAccuracies };
};

/** Returns the direction to offer after a game: 'harder', 'easier' or `null`. */
export const findLevelOffer = (nextLevel, accuracy) => {
  if (accuracy === 1 && nextLevel < MAX_LEVEL) {
    return 'harder';
  }
  return accuracy < DEMOTION_THRESHOLD && nextLevel > MIN_LEVEL
    ? 'easier'
    : null;
};

/** Clears the accuracies, which would otherwise move the chosen level further. */
export const applyLevelOffer = (level, direction) => ({
  level: clampLevel(level + LEVEL_CHANGES_BY_DIRECTION[direction]),
  recentAccuracies: [],
});
