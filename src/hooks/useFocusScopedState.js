import { useCallback, useState } from 'react';
import { useAppStateListener } from './useAppStateListener';
import { useBlurListener } from './useBlurListener';

/**
 * Like `useState`, and takes the latest `initialValue` at the end of each visit:
 * when the user leaves the screen or the app.
 */
export const useFocusScopedState = initialValue => {
  const [value, setValue] = useState(initialValue);
  const resetValue = useCallback(() => setValue(initialValue), [initialValue]);

  useBlurListener(resetValue);
  useAppStateListener('background', resetValue);

  return [value, setValue];
};
