import { View } from 'react-native';
import AppText from '../../../components/AppText';
import DetailText from '../../../components/DetailText';
import { useAppearance } from '../../../context/AppearanceContext';
import { useSpareWidth } from '../../../hooks/useSpareWidth';

// The card's padding and border.
const NON_TEXT_WIDTH = 36;

/** `text` grows only while its longest word fits a line, so a drug name stays whole. */
const EmergencyCardEntry = ({ text, detail }) => {
  const { contentWidth, textScale } = useAppearance();
  const unscaledWordWidth = (contentWidth - useSpareWidth(text)) / textScale;
  const fittingScale = (contentWidth - NON_TEXT_WIDTH) / unscaledWordWidth;

  return (
    <View className="gap-0.5">
      <AppText weight="bold" maxScale={Math.max(fittingScale, 1)}>
        {text}
      </AppText>
      {detail && <DetailText>{detail}</DetailText>}
    </View>
  );
};

export default EmergencyCardEntry;
