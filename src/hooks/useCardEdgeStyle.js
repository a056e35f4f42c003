import { CARD_SHADOW } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';

/**
 * Returns a raised surface's edge. It always has a border, because the shadow
 * is invisible on a dark page and is not drawn before Android 9.
 */
export const useCardEdgeStyle = () => {
  const { colors, isHighContrast } = useAppearance();

  return isHighContrast
    ? { borderWidth: 2, borderColor: colors.outline }
    : { borderWidth: 1, borderColor: colors.divider, boxShadow: CARD_SHADOW };
};
