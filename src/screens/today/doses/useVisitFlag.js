import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppStateListener } from '../../../hooks/useAppStateListener';

/** Like `useState(false)`, and resets when the user leaves the screen or the app. */
export const useVisitFlag = () => {
  const [flag, setFlag] = useState(false);
  const resetFlag = useCallback(() => setFlag(false), []);

  useFocusEffect(useCallback(() => resetFlag, [resetFlag]));
  useAppStateListener('background', resetFlag);

  return [flag, setFlag];
};
