import { View } from 'react-native';
import DigitSlot from './DigitSlot';

const MAX_WIDE_SLOT_COUNT = 6;

/** A slot for each expected digit. With `isMarked`, each correct one has a check. */
const DigitSlots = ({
  expectedDigits,
  enteredDigits,
  activeIndex,
  isMarked,
}) => {
  const isDense = expectedDigits.length > MAX_WIDE_SLOT_COUNT;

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
      className={`flex-row justify-center ${isDense ? 'gap-1' : 'gap-2'}`}
    >
      {expectedDigits.map((_, index) => (
        <DigitSlot
          key={index}
          digit={enteredDigits[index]}
          tone={getTone(index)}
          isActive={index === activeIndex}
          isDense={isDense}
        />
      ))}
    </View>
  );
};

export default DigitSlots;
