import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useAppearance } from '../../context/AppearanceContext';
import CheckBadge from '../common/CheckBadge';
import { usePieceStyle } from '../common/usePieceStyle';

/** A piece of `tone` that holds `digit`, or an outline without a digit. */
const DigitSlot = ({ digit, tone, width, isActive, isDense }) => {
  const { colors, isShortScreen } = useAppearance();
  const pieceStyle = usePieceStyle(tone);
  const emptyStyle = {
    backgroundColor: colors.surface,
    borderColor: isActive ? colors.primary : colors.outline,
    borderWidth: isActive ? 4 : 1.5,
  };
  const slotStyle = {
    ...(digit === undefined ? emptyStyle : pieceStyle),
    width,
    borderRadius: isDense ? 10 : 16,
  };

  return (
    <View
      className={`items-center justify-center ${isShortScreen ? 'h-14' : 'h-20'}`}
      style={slotStyle}
    >
      <AppText
        variant={isDense || isShortScreen ? 'title' : 'display'}
        color="on-piece"
        maxScale={1.15}
      >
        {digit}
      </AppText>
      {tone === 'correct' && <CheckBadge size={isDense ? 20 : undefined} />}
    </View>
  );
};

export default memo(DigitSlot);
