import { useCallback, useEffect, useRef } from 'react';

/** Returns a getter of the whole seconds in past periods where `isActive` held. */
export const useActiveDuration = isActive => {
  const durationMsRef = useRef(0);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const startTimeMs = performance.now();
    return () => {
      durationMsRef.current += performance.now() - startTimeMs;
    };
  }, [isActive]);

  return useCallback(() => Math.round(durationMsRef.current / 1000), []);
};
