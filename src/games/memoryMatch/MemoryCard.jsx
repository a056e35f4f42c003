import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import AppPressable from '../../components/AppPressable';
import { useAppearance } from '../../context/AppearanceContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { joinLabelParts } from '../../utils/text';
import CardBack from './CardBack';
import CardFace from './CardFace';

const MemoryCard = ({
  name,
  index,
  width,
  height,
  isOpen,
  isMatched,
  onPress,
}) => {
  const { isReduceMotionEnabled } = useAppearance();
  const isFaceUp = isOpen || isMatched;
  const progress = useAnimatedNumber(isFaceUp ? 1 : 0, 'flip');

  // The card narrows to its edge, changes sides and widens again.
  const flipStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scaleX: isReduceMotionEnabled
          ? 1
          : Math.abs(Math.cos(progress.get() * Math.PI)),
      },
    ],
  }));
  const faceStyle = useAnimatedStyle(() => ({
    opacity: isReduceMotionEnabled
      ? progress.get()
      : Math.round(progress.get()),
  }));
  const shape = { width, height, borderRadius: Math.round(width * 0.12) };

  return (
    <AppPressable
      label={joinLabelParts(
        `Card ${index + 1}`,
        isFaceUp ? name : 'face down',
        isMatched && 'matched',
      )}
      debounce="cell"
      disabled={isMatched}
      onPress={() => onPress(index)}
    >
      <Animated.View style={flipStyle}>
        <CardBack {...shape} />
        <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
          <CardFace {...shape} name={name} isMatched={isMatched} />
        </Animated.View>
      </Animated.View>
    </AppPressable>
  );
};

export default memo(MemoryCard);
