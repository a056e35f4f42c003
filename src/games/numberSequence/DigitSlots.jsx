import { View } from 'react-native';
import { createRange } from '../../utils/arrays';
import DigitSlot from './DigitSlot';

/** A row of `slotCount` slots that holds `digits`. `activeIndex` is outlined. */
const DigitSlots = ({ label, digits, slotCount, activeIndex, accent }) => {
  const isDense = slotCount > 6;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${digits.join(', ') || 'empty'}`}
      className={`flex-row justify-center ${isDense ? 'gap-1' : 'gap-2'}`}
    >
      {createRange(slotCount).map(index => (
        <DigitSlot
          key={index}
          digit={digits[index]}
          accent={accent}
          isActive={index === activeIndex}
          isDense={isDense}
        />
      ))}
    </View>
  );
};

export default DigitSlots;
