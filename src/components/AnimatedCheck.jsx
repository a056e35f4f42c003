import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppearance } from '../context/AppearanceContext';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';

/**
 * Uncovers the check in `children` from left to right once `isChecked`.
 * A named export loads on first use, which keeps Reanimated out of the launch.
 */
export const AnimatedCheck = ({ isChecked, width, children }) => {
  const { isReduceMotionEnabled } = useAppearance();
  const progress = useAnimatedNumber(isChecked ? 1 : 0, 'tick');
  const clipStyle = useAnimatedStyle(() => ({
    overflow: 'hidden',
    opacity: progress.get(),
    width: width * (isReduceMotionEnabled ? 1 : progress.get()),
  }));

  return (
    <Animated.View style={clipStyle}>
      <View style={{ width }}>{children}</View>
    </Animated.View>
  );
};
