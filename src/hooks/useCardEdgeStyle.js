import { CARD_SHADOW } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';

/** Returns a raised surface's edge: a soft shadow, or a border in high contrast. */
export const useCardEdgeStyle = () => {
  const { colors, isHighContrast } = useAppearance();

  return isHighContrast
    ? { borderWidth: 2, borderColor: colors.outline }
    : { boxShadow: CARD_SHADOW };
};
