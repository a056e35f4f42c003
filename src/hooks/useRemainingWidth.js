import { TEXT_VARIANTS } from '../constants/theme';
import { useAppearance } from '../context/AppearanceContext';
import { estimateWordWidth } from '../utils/wordWidth';

/** Returns the content width that remains beside the longest word of a row's `title`. */
export const useRemainingWidth = title => {
  const { contentWidth, textScale } = useAppearance();

  return (
    contentWidth -
    estimateWordWidth(title, TEXT_VARIANTS.body.fontSize * textScale)
  );
};
