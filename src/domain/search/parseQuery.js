import { splitIntoWords } from '../../utils/text';
import { extractPhrases } from './extractPhrases';
import { STOP_WORDS, TABLES_BY_QUESTION_WORD } from './queryWords';
import { createWordTerm } from './terms';

// Bounds the work for pasted text.
const MAX_QUERY_LENGTH = 200;
// As in "t.v." after folding.
const SPACE_BETWEEN_LETTERS = /\b([a-z]) (?=[a-z]\b)/g;

/**
 * Returns the `terms` of `query`, and the `preferredTables` that its question
 * words ask for. If it has only stop words, the last one is the term, because
 * "Will" is also a name and "the" starts "Theresa". `hasOnlyStopWords` is then true,
 * unless that word is a noun, as in "my will".
 */
export const parseQuery = (query, listWords) => {
  const { phraseTerms, words } = extractPhrases(
    query.slice(0, MAX_QUERY_LENGTH),
  );
  const contentWords = splitIntoWords(
    words
      .filter(word => !STOP_WORDS.includes(word))
      .join(' ')
      .replace(SPACE_BETWEEN_LETTERS, '$1'),
  );
  const hasContent = phraseTerms.length + contentWords.length > 0;
  const termWords = hasContent ? contentWords : words.slice(-1);

  return {
    terms: [
      ...phraseTerms,
      ...termWords.map(word => createWordTerm(word, listWords)),
    ],
    preferredTables: words.flatMap(
      word => TABLES_BY_QUESTION_WORD.get(word) ?? [],
    ),
    hasOnlyStopWords: !hasContent && !['my', 'the'].includes(words.at(-2)),
  };
};
