import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppStateListener } from '../../../hooks/useAppStateListener';

/** Like `useState`, and resets to the constant `initialValue` when the user leaves the screen or the app. */
export const useVisitState = initialValue => {
  const [value, setValue] = useState(initialValue);
  const resetValue = useCallback(() => setValue(initialValue), [initialValue]);

  // The returned function runs on blur.
  useFocusEffect(useCallback(() => resetValue, [resetValue]));
  useAppStateListener('background', resetValue);

  return [value, setValue];
};
