// An upper estimate of the mean width of a bold letter, relative to the font size.
const LETTER_WIDTH_RATIO = 0.55;
// Covers the words of the detail lines under a short title.
const MIN_WORD_LENGTH = 9;

export const getLongestWordLength = text =>
  Math.max(...text.split(/[ \n]/).map(word => word.length));

/** Returns the width that a row's text needs so that no word of `title` breaks. */
export const estimateWordWidth = (title, fontSize) =>
  Math.max(MIN_WORD_LENGTH, getLongestWordLength(title)) *
  LETTER_WIDTH_RATIO *
  fontSize;
