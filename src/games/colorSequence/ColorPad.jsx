import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import BoardCell from '../common/BoardCell';
import PadFace from './PadFace';

const RING_INSET = 10;

/** A pad, within a ring while `isActive`. `size` includes the ring. */
const ColorPad = ({ colorName, size, isActive, isInteractive, onPress }) => {
  const opacity = useAnimatedNumber(isActive ? 1 : 0, 'tick');
  const ringStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const faceSize = size - 2 * RING_INSET;

  return (
    <BoardCell
      label={colorName}
      isInteractive={isInteractive}
      onPress={() => onPress(colorName)}
    >
      <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
        <View
          className="flex-1 border-[7px] border-foreground"
          style={{ borderRadius: faceSize * 0.2 + RING_INSET }}
        />
      </Animated.View>
      <View style={{ padding: RING_INSET }}>
        <PadFace colorName={colorName} size={faceSize} />
      </View>
    </BoardCell>
  );
};

export default memo(ColorPad);
