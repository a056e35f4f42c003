import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Picture from '../../components/Picture';
import { ANIMATION_DURATIONS_MS } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';

/** Calls `onDrop(x, y)` with the finger's window position, then slides back. */
const DraggableCard = ({ item, isEnabled, onDrop }) => {
  const { animationScale, isShortScreen, isStacked } = useAppearance();
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));
  const duration = ANIMATION_DURATIONS_MS.fade * animationScale;
  const isHorizontal = isShortScreen || isStacked;

  const dragGesture = Gesture.Pan()
    .enabled(isEnabled)
    .onUpdate(event => {
      offsetX.set(event.translationX);
      offsetY.set(event.translationY);
    })
    .onEnd((event, isReleased) => {
      if (isReleased) {
        scheduleOnRN(onDrop, event.absoluteX, event.absoluteY);
      }
      offsetX.set(withTiming(0, { duration }));
      offsetY.set(withTiming(0, { duration }));
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={dragStyle}>
        <Card
          className={`items-center gap-3 ${isHorizontal ? 'flex-row px-3 py-2' : 'min-w-52 p-5'}`}
        >
          <Picture source={item.picture} size={isHorizontal ? 72 : 112} />
          <AppText variant="heading" maxScale={1.25}>
            {item.name}
          </AppText>
        </Card>
      </Animated.View>
    </GestureDetector>
  );
};

export default DraggableCard;
