import { distance } from 'fastest-levenshtein';
import { STOP_WORDS, RELATED_WORDS } from './queryWords';
import { createTerm, isShortText, listVariants } from './terms';

const SYNONYMS = RELATED_WORDS.flatMap(([queryWords]) => queryWords);

const getMaxEditCount = word => {
  if (word.length < 8) {
    return 1;
  }
  return word.length < 10 ? 2 : 3;
};

const sortLetters = word => [...word].sort().join('');

/** Counts two swapped letters as one edit. */
const countEdits = (first, second) => {
  const editCount = distance(first, second);
  return editCount === 2 && sortLetters(first) === sortLetters(second)
    ? 1
    : editCount;
};

const listClosestWords = (typedWord, knownWords) => {
  const maxEditCount = getMaxEditCount(typedWord);
  const candidates = knownWords
    .filter(word => Math.abs(word.length - typedWord.length) <= maxEditCount)
    .map(word => ({ word, editCount: countEdits(typedWord, word) }))
    .filter(
      ({ word, editCount }) =>
        editCount <= maxEditCount &&
        !STOP_WORDS.includes(word) &&
        !isShortText(word),
    );
  const minEditCount = Math.min(
    ...candidates.map(({ editCount }) => editCount),
  );
  return candidates
    .filter(({ editCount }) => editCount === minEditCount)
    .map(({ word }) => word);
};

/**
 * Returns a term for the known words that are spelled most like `term`. A
 * number, a date and a word of one or two letters are never corrected.
 */
export const correctSpelling = (term, listWords) => {
  const { text } = term;
  if (!/^[^\d ]{3,}$/.test(text)) {
    return term;
  }
  const knownWords = [...listWords(''), ...SYNONYMS];
  let closestWords = listClosestWords(text, knownWords);
  if (closestWords.length === 0 && text.endsWith('s')) {
    closestWords = listClosestWords(text.slice(0, -1), knownWords);
  }
  return createTerm({
    text,
    variants: closestWords.flatMap(word => listVariants(word, listWords)),
  });
};
