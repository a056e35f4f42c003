import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useAppearance } from '../../context/AppearanceContext';

const DigitSlot = ({ digit, accent, isActive, isDense }) => {
  const { colors, isShortScreen } = useAppearance();
  const tint = colors[`${accent}-tint`];

  return (
    <View
      className={`max-w-16 flex-1 items-center justify-center rounded-2xl border-[3px] ${isShortScreen ? 'h-14' : 'h-20'}`}
      style={{
        backgroundColor: tint,
        borderColor: isActive ? colors[accent] : tint,
      }}
    >
      <AppText
        variant="title"
        color={accent}
        maxScale={isDense || isShortScreen ? 1 : undefined}
      >
        {digit}
      </AppText>
    </View>
  );
};

export default memo(DigitSlot);
