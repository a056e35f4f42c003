import { useAppearance } from '../context/AppearanceContext';

/**
 * Returns how many columns fit the content width, from 1 to `maxCount`.
 * `minColumnWidth` includes spacing and applies at text scale 1.
 */
export const useColumnCount = (minColumnWidth, maxCount) => {
  const { contentWidth, textScale } = useAppearance();
  const fittingCount = Math.floor(contentWidth / (minColumnWidth * textScale));

  return Math.max(1, Math.min(fittingCount, maxCount));
};
