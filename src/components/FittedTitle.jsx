import { TEXT_VARIANTS } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';
import { estimateWordWidth } from '../utils/wordWidth';
import AppText from './AppText';

// A card's border and a row's padding.
const ROW_INSET_WIDTH = 36;

/**
 * The title of a row in a card. It grows with the text size only while its
 * longest word fits beside `reservedWidth`, because a broken drug name is misread.
 */
const FittedTitle = ({ text, variant = 'body', reservedWidth = 0 }) => {
  const { contentWidth } = useAppearance();
  const fittingScale =
    (contentWidth - ROW_INSET_WIDTH - reservedWidth) /
    estimateWordWidth(text, TEXT_VARIANTS[variant].fontSize);

  return (
    <AppText
      variant={variant}
      weight="bold"
      maxScale={Math.max(1, fittingScale)}
    >
      {text}
    </AppText>
  );
};

export default FittedTitle;
