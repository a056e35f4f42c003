const DEBOUNCE_INTERVAL_MS = 300;
const DEBOUNCE_RADIUS = 40;

/**
 * Returns `acceptPress({ x, y, timeMs })`, which rejects a press close in time
 * and position to the last accepted one, as a tremor produces. A press without
 * coordinates comes from a screen reader or a keyboard and always passes.
 */
export const createPressFilter = () => {
  let lastPress = null;

  return press => {
    if (press.x === undefined) {
      return true;
    }
    const isRepeat =
      lastPress !== null &&
      press.timeMs - lastPress.timeMs <= DEBOUNCE_INTERVAL_MS &&
      Math.hypot(press.x - lastPress.x, press.y - lastPress.y) <=
        DEBOUNCE_RADIUS;
    if (!isRepeat) {
      lastPress = press;
    }
    return !isRepeat;
  };
};
