const FIRST_LETTER = /[\p{L}\p{N}]\p{M}*/u;
const NAME_SUFFIXES =
  /(?:[\s,]+(?:[JjSs]n?[Rr]|I{2,3}|IV|M\.?D|Ph\.?D|DDS|RN|Esq)\.?)+$/;

// In scripts without letter case, such as Arabic or Chinese, two adjacent
// letters read as another word.
const hasLetterCase = letter => letter.toLowerCase() !== letter.toUpperCase();

/**
 * Returns the first letters of the first and last words of `name`, ignoring
 * symbols, a suffix such as "Jr." and trailing text in parentheses. Returns ''
 * if it has no letter.
 */
export const getInitials = name => {
  const letters = name
    .normalize('NFC')
    .replace(/\s\([^()]*\)\s*$/, '')
    .replace(NAME_SUFFIXES, '')
    .split(/\s+/)
    .map(word => word.match(FIRST_LETTER)?.[0])
    .filter(Boolean);

  const [firstLetter = ''] = letters;
  const hasSecondInitial = letters.length > 1 && hasLetterCase(firstLetter);
  return (
    hasSecondInitial ? firstLetter + letters.at(-1) : firstLetter
  ).toUpperCase();
};
