import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLayoutEffect } from 'react';

/**
 * Keeps the screen open while `isPrevented`. Each attempt to leave calls the
 * optional `onAttempt(leaveScreen)`, and `leaveScreen()` completes that attempt.
 */
export const usePreventLeave = (isPrevented, onAttempt) => {
  const navigation = useNavigation();

  usePreventRemove(isPrevented, ({ data }) =>
    onAttempt?.(() => navigation.dispatch(data.action)),
  );

  // iOS can freeze if a modal opens while it cancels a swipe.
  useLayoutEffect(() => {
    navigation.setOptions({ gestureEnabled: !isPrevented });
  }, [navigation, isPrevented]);
};
