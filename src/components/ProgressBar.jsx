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
  const [isFilled, setIsFilled] = useState(isReduceMotionEnabled);

  useEffect(() => setIsFilled(true), []);

  return (
    <View
      aria-hidden
      className={`self-stretch rounded-full border-outline bg-inset ${isHighContrast ? 'border-2' : ''}`}
    >
      {/* `Bar` rounds only its outer ends, so it spans just the filled part. */}
      <View style={{ width: `${fraction * 100}%` }}>
        <Bar
          progress={isFilled ? 1 : 0}
          animationType="timing"
          animationConfig={{
            duration: ANIMATION_DURATIONS_MS.fill * animationScale,
          }}
          width={null}
          height={height}
          borderRadius={height}
          borderWidth={0}
          color={colors[accent]}
        />
      </View>
    </View>
  );
};

export default ProgressBar;
