import { useEffect } from 'react';
import { useAppearance } from '../context/AppearanceContext';

/**
 * Calls `onTimeout` after `durationMs`, which gentle pace lengthens. A `null`
 * duration stops the timer, and a change of any argument restarts it.
 */
export const useDisplayTimeout = (onTimeout, durationMs, restartKey) => {
  const { displayTimeScale } = useAppearance();

  useEffect(() => {
    if (durationMs === null) {
      return undefined;
    }
    const timer = setTimeout(onTimeout, durationMs * displayTimeScale);
    return () => clearTimeout(timer);
  }, [onTimeout, durationMs, displayTimeScale, restartKey]);
};
