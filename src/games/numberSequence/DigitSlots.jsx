import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useAppearance } from '../../context/AppearanceContext';
import { createRange } from '../../utils/arrays';

/** A row of `slotCount` slots that holds `digits`. `activeIndex` is outlined. */
const DigitSlots = ({ label, digits, slotCount, activeIndex, accent }) => {
  const { colors, isShortScreen } = useAppearance();
  const isDense = slotCount > 6;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${digits.join(', ') || 'empty'}`}
      className={`flex-row justify-center ${isDense ? 'gap-1' : 'gap-2'}`}
    >
      {createRange(slotCount).map(index => (
        <View
          key={index}
          className={`max-w-16 flex-1 items-center justify-center rounded-2xl border-[3px] ${isShortScreen ? 'h-14' : 'h-20'}`}
          style={{
            backgroundColor: colors[`${accent}-tint`],
            borderColor:
              colors[index === activeIndex ? accent : `${accent}-tint`],
          }}
        >
          <AppText
            variant="title"
            color={accent}
            maxScale={isDense || isShortScreen ? 1 : undefined}
          >
            {digits[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default DigitSlots;
