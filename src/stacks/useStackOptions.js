import { useContext } from 'react';
import { ANIMATION_DURATIONS_MS } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';
import { InputLockContext } from '../context/InputLockContext';

/** Returns the screen options that all stacks share. Screens draw their own header. */
export const useStackOptions = () => {
  const { animationScale, isReduceMotionEnabled } = useAppearance();
  const isLocked = useContext(InputLockContext);

  return {
    headerShown: false,
    gestureEnabled: !isLocked,
    // On iOS 26 an unsteady touch anywhere on the screen would go back.
    fullScreenGestureEnabled: false,
    // iOS ignores `animationDuration` for its default animation.
    animation: isReduceMotionEnabled ? 'fade' : 'simple_push',
    animationDuration: ANIMATION_DURATIONS_MS.flip * animationScale,
  };
};
