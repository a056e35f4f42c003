import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppearance } from '../../context/AppearanceContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import PadButton from './PadButton';

/** A pad, within a ring of light while `isLit`. The size includes the ring. */
const ColorPad = ({ width, height, isLit, ...buttonProps }) => {
  const { colors, isHighContrast } = useAppearance();
  const opacity = useAnimatedNumber(isLit ? 1 : 0, 'tick');
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const ringStyle = {
    borderRadius: 44,
    backgroundColor: colors.foreground,
    boxShadow: isHighContrast ? undefined : `0 0 10px 3px ${colors.foreground}`,
  };

  return (
    <View className="p-2.5" style={{ width, height }}>
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle, fadeStyle]} />
      <PadButton {...buttonProps} iconSize={Math.round(height * 0.28)} />
    </View>
  );
};

export default memo(ColorPad);
