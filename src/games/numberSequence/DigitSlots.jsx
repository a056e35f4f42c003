import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { calculateCellSize } from '../common/calculateCellSize';
import DigitSlot from './DigitSlot';

const MAX_WIDE_SLOT_COUNT = 6;
const MAX_SLOT_WIDTH = 80;

/** A slot for each expected digit. With `isMarked`, each correct one has a check. */
const DigitSlots = ({
  expectedDigits,
  enteredDigits,
  activeIndex,
  isMarked,
}) => {
  const { contentWidth } = useAppearance();
  const isDense = expectedDigits.length > MAX_WIDE_SLOT_COUNT;
  const gap = isDense ? 4 : 8;
  const slotWidth = Math.min(
    MAX_SLOT_WIDTH,
    calculateCellSize(contentWidth, expectedDigits.length, gap),
  );

  const getTone = index => {
    if (!isMarked) {
      return 'chosen';
    }
    return enteredDigits[index] === expectedDigits[index] ? 'correct' : 'muted';
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Your answer: ${enteredDigits.join(', ') || 'empty'}`}
      className="flex-row justify-center"
      style={{ gap }}
    >
      {expectedDigits.map((_, index) => (
        <DigitSlot
          key={index}
          digit={enteredDigits[index]}
          tone={getTone(index)}
          width={slotWidth}
          isActive={index === activeIndex}
          isDense={isDense}
        />
      ))}
    </View>
  );
};

export default DigitSlots;
