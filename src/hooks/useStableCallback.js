import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a constant function that calls the latest `callback`, for a memoized child. */
export const useStableCallback = callback => {
  const callbackRef = useRef(callback);

  useLayoutEffect(() => {
    callbackRef.current = callback;
  });

  return useCallback((...parameters) => callbackRef.current(...parameters), []);
};
