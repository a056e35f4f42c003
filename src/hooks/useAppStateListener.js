import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters `targetState`, such as 'active'. */
export const useAppStateListener = (targetState, listener) => {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === targetState) {
        listener();
      }
    });
    return () => subscription.remove();
  }, [targetState, listener]);
};
