const DEBOUNCE_RADIUS = 40;
const STANDARD_INTERVAL_MS = 700;
const STRICT_INTERVAL_MS = 1200;
// A tremor repeats a touch faster than this, and aiming at a cell takes longer.
const ADJACENT_CELL_INTERVAL_MS = 300;

const isRepeatOf = (earlierPress, press, intervalMs) =>
  earlierPress !== null &&
  press.timeMs - earlierPress.timeMs < intervalMs &&
  Math.hypot(press.x - earlierPress.x, press.y - earlierPress.y) <=
    DEBOUNCE_RADIUS;

const getCellIntervalMs = (earlierPress, press) =>
  earlierPress?.debounce === 'cell' &&
  earlierPress.controlId !== press.controlId
    ? ADJACENT_CELL_INTERVAL_MS
    : STANDARD_INTERVAL_MS;

const isUnintended = (press, { lastPress, lastAcceptedPress }) => {
  switch (press.debounce) {
    case 'standard':
      return isRepeatOf(lastAcceptedPress, press, STANDARD_INTERVAL_MS);
    case 'call':
      return isRepeatOf(lastAcceptedPress, press, STRICT_INTERVAL_MS);
    case 'confirm':
      return isRepeatOf(lastPress, press, STRICT_INTERVAL_MS);
    case 'cell':
      return isRepeatOf(
        lastAcceptedPress,
        press,
        getCellIntervalMs(lastAcceptedPress, press),
      );
    case 'none':
      return false;
    default:
      throw new Error(`Unknown debounce=${press.debounce}`);
  }
};

const EMPTY_HISTORY = { lastPress: null, lastAcceptedPress: null };

/**
 * `acceptPress({ x, y, timeMs, debounce, controlId })` rejects a press that is
 * close in time and position to an earlier one. `AppPressable` lists the values
 * of `debounce`. A press without coordinates comes from a keyboard and passes.
 * After `endInterval()` the next press passes too.
 */
export const createPressFilter = () => {
  let history = EMPTY_HISTORY;

  return {
    acceptPress: press => {
      const isAccepted = press.x === undefined || !isUnintended(press, history);
      history = {
        lastPress: press,
        lastAcceptedPress: isAccepted ? press : history.lastAcceptedPress,
      };
      return isAccepted;
    },
    endInterval: () => {
      history = EMPTY_HISTORY;
    },
  };
};
