import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { useAppearance } from '../../context/AppearanceContext';
import CheckMark from './CheckMark';

/** The mark at `index` of `count`. It fills during its share of the shared value `progress`. */
const Mark = ({ isFilled, size, color, markColor, progress, index, count }) => {
  const { colors } = useAppearance();
  const fillStyle = useAnimatedStyle(() => ({
    opacity: clamp(progress.get() * count - index, 0, 1),
  }));

  return (
    <View style={{ width: size, height: size }}>
      <View
        className="absolute inset-0 rounded-full border-2 opacity-70"
        style={{ borderColor: colors[color] }}
      />
      {isFilled && (
        <Animated.View style={fillStyle}>
          <CheckMark size={size} color={color} markColor={markColor} />
        </Animated.View>
      )}
    </View>
  );
};

export default Mark;
