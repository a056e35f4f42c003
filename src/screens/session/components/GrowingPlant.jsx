import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Plant from '../../../components/Plant';
import { useAppearance } from '../../../context/AppearanceContext';
import BoardArea from '../../../games/common/BoardArea';
import { useEntranceProgress } from '../../../hooks/useEntranceProgress';

const GROWTH_DURATION_MS = 1200;
const START_SCALE = 0.85;
const PLANT_WIDTH_RATIO = 0.66;

const styles = StyleSheet.create({ plant: { transformOrigin: 'bottom' } });

/** The plant at `stage`. With `hasGrown`, it grows there from the stage before. */
const GrowingPlant = ({ kind, stage, hasGrown }) => {
  const { isReduceMotionEnabled } = useAppearance();
  const progress = useEntranceProgress(GROWTH_DURATION_MS);
  const startScale = hasGrown && !isReduceMotionEnabled ? START_SCALE : 1;

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [startScale, 1]) },
    ],
  }));
  // One picture is always opaque, so the pot that they share does not fade.
  const startStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.6, 1], [1, 1, 0]),
  }));
  const endStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.6, 1], [0, 1, 1]),
  }));

  const renderPlant = ({ height }) => {
    const width = height * PLANT_WIDTH_RATIO;
    return (
      <View
        className="items-center rounded-full bg-amber-tint"
        style={{ width: height, height }}
      >
        <Animated.View style={[styles.plant, scaleStyle]}>
          <Animated.View style={startStyle}>
            <Plant
              kind={kind}
              stage={hasGrown ? stage - 1 : stage}
              width={width}
            />
          </Animated.View>
          <Animated.View style={[StyleSheet.absoluteFill, endStyle]}>
            <Plant kind={kind} stage={stage} width={width} />
          </Animated.View>
        </Animated.View>
      </View>
    );
  };

  return (
    <BoardArea minHeight={120} maxHeight={230}>
      {renderPlant}
    </BoardArea>
  );
};

export default GrowingPlant;
