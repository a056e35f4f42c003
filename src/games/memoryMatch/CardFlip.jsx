import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppearance } from '../../context/AppearanceContext';
import CardBack from './CardBack';
import CardFace from './CardFace';

/** Both sides of a card. The shared value `progress` is 0 face down and 1 face up. */
const CardFlip = ({ name, width, height, isMatched, progress }) => {
  const { isReduceMotionEnabled } = useAppearance();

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
    <Animated.View style={flipStyle}>
      <CardBack {...shape} />
      <Animated.View style={[StyleSheet.absoluteFill, faceStyle]}>
        <CardFace {...shape} name={name} isMatched={isMatched} />
      </Animated.View>
    </Animated.View>
  );
};

export default memo(CardFlip);
