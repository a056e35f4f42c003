import { useEffect } from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATIONS_MS } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';

/**
 * Returns a shared value that eases to `targetValue`. `animationName` is a key
 * of `ANIMATION_DURATIONS_MS`, and gentle pace lengthens it. With reduced
 * motion the value still eases, so that the caller can fade instead of move.
 */
export const useAnimatedNumber = (
  targetValue,
  animationName,
  initialValue = targetValue,
) => {
  const { animationScale } = useAppearance();
  const animatedNumber = useSharedValue(initialValue);
  const duration = ANIMATION_DURATIONS_MS[animationName] * animationScale;

  useEffect(() => {
    animatedNumber.set(
      withTiming(targetValue, { duration, reduceMotion: ReduceMotion.Never }),
    );
  }, [animatedNumber, targetValue, duration]);

  return animatedNumber;
};
