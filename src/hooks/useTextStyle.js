import { FONT_FAMILIES, TEXT_VARIANTS } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';

const LINE_HEIGHT_RATIO = 1.3;

/** The one place that scales text. `maxScale` can only lower the variant's cap. */
export const useTextStyle = ({
  variant,
  weight,
  color,
  maxScale = Infinity,
}) => {
  const { colors, textScale } = useAppearance();
  const defaults = TEXT_VARIANTS[variant];
  const scale = Math.min(textScale, defaults.maxScale, maxScale);
  const fontSize = Math.round(defaults.fontSize * scale);

  return {
    color: colors[color],
    fontFamily: FONT_FAMILIES[weight ?? defaults.weight],
    fontSize,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
  };
};
