// A term is one part of a query that a record must match. Its `text` also
// matches part of a word, and its `variants` match only whole words.
import { stemmer } from 'stemmer';
import { removeSpaces } from '../../utils/text';
import { RELATED_WORDS } from './queryWords';

const RELATED_STEMS = RELATED_WORDS.map(([queryWords, recordWords]) => ({
  stems: queryWords.map(stemmer),
  recordWords,
}));

/** Returns a pattern by which "wifi" also matches "wi fi". Folded text has no metacharacter. */
const createJoinedPattern = text => [...removeSpaces(text)].join(' ?');

/** One or two Latin letters or digits occur in almost every record. */
export const isShortText = text => /^[a-z\d]{1,2}$/.test(text);

/** With `isWholeOnly`, `text` matches only whole words too. */
export const createTerm = ({ text, variants = [], isWholeOnly = false }) => {
  const spellings = [...new Set([text, ...variants].map(removeSpaces))];
  const partSource = /^\d+$/.test(text) ? createJoinedPattern(text) : text;
  return {
    text,
    spellings,
    patterns: [
      ['whole', ` (?:${spellings.map(createJoinedPattern).join('|')}) `],
      !isWholeOnly && ['prefix', ` ${partSource}`],
      !isWholeOnly && !isShortText(text) && ['infix', partSource],
    ]
      .filter(Boolean)
      .map(([matchType, source]) => ({
        matchType,
        regExp: new RegExp(source),
      })),
  };
};

/**
 * Returns 'whole', 'prefix', 'infix' or `undefined`. `searchText` comes from
 * `createSearchText`.
 */
export const findMatchType = (term, searchText) =>
  term.patterns.find(({ regExp }) => regExp.test(searchText))?.matchType;

/** Returns the stem of `word`, and the indexed words that share it. */
const listInflections = (word, listWords) => {
  const stem = stemmer(word);
  // The stem of "keys" is "kei", so only its other letters start each inflection.
  const prefix = stem.slice(0, Math.max(stem.length - 1, 2));
  return [
    stem,
    ...listWords(prefix).filter(candidate => stemmer(candidate) === stem),
  ];
};

/** Returns the inflections and synonyms of `word`. */
export const listVariants = (word, listWords) => {
  if (word.length === 1) {
    return [];
  }
  const stem = stemmer(word);
  const relatedWords = RELATED_STEMS.filter(({ stems }) =>
    stems.includes(stem),
  ).flatMap(({ recordWords }) => recordWords);
  return [word, ...relatedWords].flatMap(variant => [
    variant,
    ...listInflections(variant, listWords),
  ]);
};

export const createWordTerm = (word, listWords) =>
  createTerm({ text: word, variants: listVariants(word, listWords) });
