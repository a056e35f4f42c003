import { memo, useDeferredValue } from 'react';
import AppPressable from '../../components/AppPressable';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { joinLabelParts } from '../../utils/text';
import CardFlip from './CardFlip';

const MemoryCard = ({
  name,
  index,
  width,
  height,
  isOpen,
  isMatched,
  onPress,
}) => {
  const isFaceUp = isOpen || isMatched;
  // Disabling shows nothing, so it follows the start of the flip.
  const isDisabled = useDeferredValue(isMatched);
  const progress = useAnimatedNumber(isFaceUp ? 1 : 0, 'flip');

  return (
    <AppPressable
      label={joinLabelParts(
        `Card ${index + 1}`,
        isFaceUp ? name : 'face down',
        isMatched && 'matched',
      )}
      debounce="cell"
      disabled={isDisabled}
      onPress={() => onPress(index)}
    >
      <CardFlip
        name={name}
        width={width}
        height={height}
        isMatched={isMatched}
        progress={progress}
      />
    </AppPressable>
  );
};

export default memo(MemoryCard);
