import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';

/**
 * Fades its children in on mount. With `fillsHeight` it fills the free height.
 * A named export loads on first use, which keeps Reanimated out of the launch.
 */
export const FadeIn = ({ fillsHeight = false, className = '', children }) => {
  const opacity = useAnimatedNumber(1, 'fade', 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const layoutStyle = { flexGrow: fillsHeight ? 1 : 0 };

  return (
    <Animated.View style={[layoutStyle, fadeStyle]}>
      <View className={className} style={layoutStyle}>
        {children}
      </View>
    </Animated.View>
  );
};
