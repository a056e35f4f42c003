import { useAppearance } from '../context/AppearanceContext';

// An upper estimate of the mean letter width of bold body text at scale 1.
const LETTER_WIDTH = 11;
// Covers the words of the detail lines under a short title.
const MIN_WORD_LENGTH = 9;

/** Returns the content width that remains beside the longest word of a row's `title`. */
export const useSpareWidth = title => {
  const { contentWidth, textScale } = useAppearance();
  const wordLength = Math.max(
    MIN_WORD_LENGTH,
    ...title.split(' ').map(word => word.length),
  );

  return contentWidth - wordLength * LETTER_WIDTH * textScale;
};
