import { MONTH_NAMES } from '../../utils/monthDays';
import { splitIntoWords } from '../../utils/text';
import { FILLER_WORDS, TABLES_BY_QUESTION_WORD } from './queryWords';
import { createSearchText } from './searchText';
import { createTerm, createWordTerm } from './terms';

const MAX_QUERY_LENGTH = 200;
const MONTHS = MONTH_NAMES.map(monthName => monthName.toLowerCase());
const MONTH_SOURCE = [...MONTHS, 'sept', ...MONTHS.map(month => month.slice(0, 3))].join('|');

const PHONE_NUMBER = /\+?\d(?:[\s().-]*\d){6,}/g;
const NUMERIC_DATE = /\b(0?[1-9]|1[0-2])\/(\d\d?)\b(?:\/\d+)?/g;
const MONTH_THEN_DAY = new RegExp(` (${MONTH_SOURCE}) (?:the )?(\\d\\d?)(?= )`, 'g');
const DAY_THEN_MONTH = new RegExp(` (\\d\\d?) (?:of )?(${MONTH_SOURCE})(?= )`, 'g');
const RELATIVE_PERIOD = / ((?:this|next|last) (?:week|month))(?= )/g;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/gi;
// As in "wi-fi" and "x-ray", whose first part means nothing alone.
const HYPHEN_AFTER_SHORT_PART = /\b([a-z]{1,2})-(?=[a-z])/gi;
const SPACE_BETWEEN_LETTERS = /\b([a-z]) (?=[a-z]\b)/g;

const PHRASE_REPLACEMENTS = [
  [/ (?:coming up|upcoming|whats next|what is next)(?= )/, ' appointment'],
  [/ who am i $/, ' my name '],
  [/ tonight(?= )/, ' today evening'],
  [/ this (morning|afternoon|evening)(?= )/, ' today $1'],
];

/** The saved number can lack the country code or the leading 0 of the query. */
const createPhoneTerm = phoneNumber => {
  const digits = phoneNumber.replace(/\D/g, '');
  const nationalNumbers = phoneNumber.startsWith('+')
    ? [1, 2, 3].map(codeLength => digits.slice(codeLength))
    : [digits.replace(/^(?:0|1(?=\d{10}$))/, '')];
  return createTerm({
    text: digits,
    variants: nationalNumbers.flatMap(number => [number, `0${number}`]),
  });
};

const createDateTerm = (typedText, monthPrefix, dayText) => {
  const month = MONTHS.find(name => name.startsWith(monthPrefix));
  const day = Number(dayText);
  return createTerm({
    text: `${month} ${day}`,
    variants: [
      createSearchText(typedText),
      `${month.slice(0, 3)} ${day}`,
      `${day} ${month}`,
    ],
    isWholeOnly: true,
  });
};

/** Splits `query` into the terms that span several words, and the other words. */
const extractPhrases = query => {
  const phraseTerms = [];
  const addTerm = term => {
    phraseTerms.push(term);
    return ' ';
  };
  const searchText = createSearchText(
    query
      .replace(PHONE_NUMBER, text => addTerm(createPhoneTerm(text)))
      .replace(NUMERIC_DATE, (text, month, day) =>
        addTerm(createDateTerm(text, MONTHS[month - 1], day)),
      )
      .replace(ORDINAL_SUFFIX, '$1')
      .replace(HYPHEN_AFTER_SHORT_PART, '$1'),
  );
  const remainingText = PHRASE_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    searchText,
  )
    .replace(MONTH_THEN_DAY, (text, month, day) => addTerm(createDateTerm(text, month, day)))
    .replace(DAY_THEN_MONTH, (text, day, month) => addTerm(createDateTerm(text, month, day)))
    .replace(RELATIVE_PERIOD, (_, text) => addTerm(createTerm({ text, isWholeOnly: true })));
  return { phraseTerms, words: splitIntoWords(remainingText) };
};

/**
 * Returns the `terms` of `query`, and the `preferredTables` that its question
 * words ask for. If it has only filler words, the last one is the term, because
 * "Will" is also a name and "the" starts "Theresa". `isFillerOnly` is then true,
 * unless that word is a noun, as in "my will".
 */
export const parseQuery = (query, vocabulary) => {
  const { phraseTerms, words } = extractPhrases(query.slice(0, MAX_QUERY_LENGTH));
  const contentWords = splitIntoWords(
    words
      .filter(word => !FILLER_WORDS.includes(word))
      .join(' ')
      .replace(SPACE_BETWEEN_LETTERS, '$1'),
  );
  const hasContent = phraseTerms.length + contentWords.length > 0;
  const termWords = hasContent ? contentWords : words.slice(-1);

  return {
    terms: [...phraseTerms, ...termWords.map(word => createWordTerm(word, vocabulary))],
    preferredTables: words.flatMap(word => TABLES_BY_QUESTION_WORD.get(word) ?? []),
    isFillerOnly: !hasContent && !['my', 'the'].includes(words.at(-2)),
  };
};
