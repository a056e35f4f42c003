import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { ANIMATION_DURATIONS_MS } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';

/** A decorative bar that fills to `fraction`. Text beside it states the value. */
const ProgressBar = ({ fraction, accent = 'primary', height = 14 }) => {
  const { colors, animationScale, isHighContrast, isReduceMotionEnabled } =
    useAppearance();
  // `Bar` animates changes only, so it mounts empty.
  const [animatedFraction, setAnimatedFraction] = useState(0);

  useEffect(() => setAnimatedFraction(fraction), [fraction]);

  return (
    <View aria-hidden className="self-stretch">
      <Bar
        progress={isReduceMotionEnabled ? fraction : animatedFraction}
        animated={!isReduceMotionEnabled}
        animationType="timing"
        animationConfig={{
          duration: ANIMATION_DURATIONS_MS.fill * animationScale,
        }}
        width={null}
        height={height}
        borderRadius={height}
        borderWidth={isHighContrast ? 2 : 0}
        borderColor={colors.outline}
        color={colors[accent]}
        unfilledColor={colors.inset}
      />
    </View>
  );
};

export default ProgressBar;
