// A term is one part of a query that a record must match. Its `text` also
// matches part of a word, and its `variants` match only whole words.
import { distance } from 'fastest-levenshtein';
import { stemmer } from 'stemmer';
import { FILLER_WORDS, RELATED_WORDS } from './queryWords';

const MIN_WORD_LENGTH = 3;
const LETTERS_PER_EDIT = 3;
const MAX_EDIT_DISTANCE = 3;

const RELATED_STEMS = RELATED_WORDS.map(([queryWords, recordWords]) => ({
  stems: queryWords.map(stemmer),
  recordWords,
}));

const removeSpaces = text => text.replaceAll(' ', '');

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

/** Returns the stem of `word`, and the words of `vocabulary` that share it. */
const listInflections = (word, vocabulary) => {
  const stem = stemmer(word);
  // The stem of "keys" is "kei", so only its other letters start each inflection.
  const prefix = stem.slice(0, Math.max(stem.length - 1, 2));
  return [
    stem,
    ...vocabulary.filter(
      candidate => candidate.startsWith(prefix) && stemmer(candidate) === stem,
    ),
  ];
};

const listVariants = (word, vocabulary) => {
  if (word.length === 1) {
    return [];
  }
  const stem = stemmer(word);
  const relatedWords = RELATED_STEMS.filter(({ stems }) =>
    stems.includes(stem),
  ).flatMap(({ recordWords }) => recordWords);
  return [word, ...relatedWords].flatMap(variant => [
    variant,
    ...listInflections(variant, vocabulary),
  ]);
};

/** Returns a term that also matches the inflections and synonyms of `word`. */
export const createWordTerm = (word, vocabulary) =>
  createTerm({ text: word, variants: listVariants(word, vocabulary) });

const sortLetters = word => [...word].sort().join('');

/** Counts two swapped letters as one edit. */
const countEdits = (first, second) => {
  const editCount = distance(first, second);
  return editCount === 2 && sortLetters(first) === sortLetters(second)
    ? 1
    : editCount;
};

/**
 * Returns a term for the known words that are spelled most like `term`, or
 * `term` itself if there is none. A number is never corrected.
 */
export const correctSpelling = (term, vocabulary) => {
  const { text } = term;
  if (text.length < MIN_WORD_LENGTH || /[\d ]/.test(text)) {
    return term;
  }
  const maxEditCount = Math.min(
    Math.max(1, Math.floor((text.length - 1) / LETTERS_PER_EDIT)),
    MAX_EDIT_DISTANCE,
  );
  const singularText = text.replace(/s$/, '');
  const candidates = [
    ...vocabulary,
    ...RELATED_WORDS.flatMap(([words]) => words),
  ]
    .filter(word => Math.abs(word.length - text.length) <= maxEditCount)
    .map(word => ({
      word,
      editCount: Math.min(
        countEdits(text, word),
        countEdits(singularText, word),
      ),
    }))
    .filter(
      ({ word, editCount }) =>
        editCount <= maxEditCount && !FILLER_WORDS.includes(word),
    );
  if (candidates.length === 0) {
    return term;
  }
  const minEditCount = Math.min(
    ...candidates.map(({ editCount }) => editCount),
  );
  return createTerm({
    text,
    variants: candidates
      .filter(({ editCount }) => editCount === minEditCount)
      .flatMap(({ word }) => listVariants(word, vocabulary)),
  });
};
