import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Picture from '../../components/Picture';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import Piece from '../common/Piece';
import { PICTURES_BY_NAME } from '../pictureCategories';

const MAX_SLOT_OFFSET = 2;
const DEGREES_PER_SLOT = 7;

const styles = StyleSheet.create({ card: { position: 'absolute', top: 0 } });

/** Returns 0, 1, -1, 2, -2, so that a basket fills from its middle. */
const getSlotOffset = index =>
  Math.min(Math.ceil(index / 2), MAX_SLOT_OFFSET) * (index % 2 === 0 ? -1 : 1);

/** A small card standing in a basket. It appears as the traveling card arrives. */
const SortedCard = ({ item, hasPicture, index, size, isVisible }) => {
  const progress = useAnimatedNumber(isVisible ? 1 : 0, 'fill');
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0.85, 1], [0, 1], 'clamp'),
  }));
  const slotOffset = getSlotOffset(index);
  const slotStyle = {
    width: size,
    height: size * 1.25,
    borderRadius: size * 0.16,
    transform: [
      { translateX: slotOffset * size * 0.66 },
      { translateY: Math.abs(slotOffset) * 2 },
      { rotate: `${slotOffset * DEGREES_PER_SLOT}deg` },
    ],
  };

  return (
    <Animated.View style={[styles.card, fadeStyle]}>
      <Piece
        className="items-center border border-piece-outline pt-0.5"
        style={slotStyle}
      >
        {hasPicture ? (
          <Picture source={PICTURES_BY_NAME[item]} size={size * 0.8} />
        ) : (
          <View className="mt-[40%] h-1 w-3/5 rounded-full bg-on-piece-muted" />
        )}
      </Piece>
    </Animated.View>
  );
};

export default memo(SortedCard);
