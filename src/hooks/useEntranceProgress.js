import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATIONS_MS } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';

/**
 * Returns a shared value that goes linearly from 0 to 1 in `durationMs`, once
 * the screen has faded in. It also runs with reduced motion, for fades.
 */
export const useEntranceProgress = durationMs => {
  const { animationScale } = useAppearance();
  const progress = useSharedValue(0);

  useEffect(() => {
    const animation = withTiming(1, {
      duration: durationMs * animationScale,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    });
    const delayMs = ANIMATION_DURATIONS_MS.fade * animationScale;
    progress.set(withDelay(delayMs, animation, ReduceMotion.Never));
  }, [progress, durationMs, animationScale]);

  return progress;
};
