import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATIONS_MS } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { containsPoint } from './boardLayout';

// A dragged card shrinks over this distance, so that the labels stay visible.
const SHRINK_DISTANCE = 120;
const DRAGGED_SCALE = 0.5;
const SORTED_SCALE = 0.18;

const styles = StyleSheet.create({ card: { position: 'absolute', zIndex: 1 } });

/**
 * Calls `onDrop({ x, y })` with the finger's position on the board. Outside
 * `targetFrame` the card slides back. Once `isSorted`, it travels there.
 */
const DraggableCard = ({
  frame,
  targetFrame,
  disabled,
  isSorted,
  onDrop,
  children,
}) => {
  const { animationScale, isReduceMotionEnabled } = useAppearance();
  const boardPosition = useSharedValue({ x: 0, y: 0 });
  const dragX = useSharedValue(0);
  const dragY = useSharedValue(0);
  const sortProgress = useAnimatedNumber(isSorted ? 1 : 0, 'fill');
  const duration = ANIMATION_DURATIONS_MS.fade * animationScale;
  const targetX =
    targetFrame.left - frame.left + (targetFrame.width - frame.width) / 2;
  const targetY =
    targetFrame.top - frame.top + targetFrame.height / 5 - frame.height / 2;

  const motionStyle = useAnimatedStyle(() => {
    const x = dragX.get();
    const y = dragY.get();
    const travelProgress = isReduceMotionEnabled ? 0 : sortProgress.get();
    const dragScale = interpolate(
      Math.hypot(x, y),
      [0, SHRINK_DISTANCE],
      [1, DRAGGED_SCALE],
      'clamp',
    );
    return {
      opacity: interpolate(
        sortProgress.get(),
        [isReduceMotionEnabled ? 0 : 0.85, 1],
        [1, 0],
        'clamp',
      ),
      transform: [
        { translateX: interpolate(travelProgress, [0, 1], [x, targetX]) },
        { translateY: interpolate(travelProgress, [0, 1], [y, targetY]) },
        {
          scale: interpolate(travelProgress, [0, 1], [dragScale, SORTED_SCALE]),
        },
      ],
    };
  });

  const handleRelease = (point, isCompleted) => {
    if (!isCompleted || !containsPoint(targetFrame, point)) {
      dragX.set(withTiming(0, { duration }));
      dragY.set(withTiming(0, { duration }));
    }
    if (isCompleted) {
      onDrop(point);
    }
  };

  const dragGesture = Gesture.Pan()
    .enabled(!disabled)
    .onBegin(event =>
      boardPosition.set({
        x: event.absoluteX - event.x - frame.left,
        y: event.absoluteY - event.y - frame.top,
      }),
    )
    .onUpdate(event => {
      dragX.set(event.translationX);
      dragY.set(event.translationY);
    })
    .onEnd((event, isCompleted) => {
      const { x, y } = boardPosition.get();
      scheduleOnRN(
        handleRelease,
        { x: event.absoluteX - x, y: event.absoluteY - y },
        isCompleted,
      );
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.card, frame, motionStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
};

export default DraggableCard;
