import { useEffect, useEffectEvent } from 'react';
import { useAppearance } from '../context/AppearanceContext';

/**
 * Calls `onTimeout` after `durationMs`, which gentle pace lengthens. A `null`
 * duration stops the timer. A new duration or `restartKey` restarts it.
 */
export const useDisplayTimeout = (onTimeout, durationMs, restartKey) => {
  const { displayTimeScale } = useAppearance();
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (durationMs === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => handleTimeout(),
      durationMs * displayTimeScale,
    );
    return () => clearTimeout(timer);
  }, [durationMs, displayTimeScale, restartKey]);
};
