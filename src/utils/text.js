/** More characters than three lines of a tablet hold. */
export const PREVIEW_LENGTH = 240;

export const createPreview = text =>
  Array.from(text).slice(0, PREVIEW_LENGTH).join('');

/** Returns "1 person" or "3 people". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** Counts code points, as SQLite's `length()` does. */
export const countCharacters = text => Array.from(text).length;

/** Joins the non-empty `parts` with commas. */
export const joinLabelParts = (...parts) => parts.filter(Boolean).join(', ');

// Letters that have no decomposed form.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
  ə: 'a',
  ς: 'σ',
};

const foldUnicode = text =>
  text
    .replace(/['‘’ʼ´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[ßæœøđðþłıəς]/g, letter => PLAIN_LETTERS[letter])
    .replace(/[\s\p{P}]/gu, ' ');

/**
 * Returns the words of `text` between single spaces, without case, accents,
 * apostrophes or punctuation. ASCII text skips the slow Unicode passes.
 */
export const foldText = text =>
  (/[^\n -~]/.test(text) ? foldUnicode(text) : text.toLowerCase())
    .replace(/['`]/g, '')
    .replace(/[\n!-/:-@[-_{-~]/g, ' ')
    .replace(/ {2,}/g, ' ')
    .trim();

export const removeSpaces = text => text.replaceAll(' ', '');

/** Returns the folded words of `text`. */
export const splitIntoWords = text => foldText(text).split(' ').filter(Boolean);

const createSortKey = text =>
  foldText(text)
    .replace(/^[^\p{L}\p{N}]+/u, '')
    .replace(/\d+/g, digits => digits.padStart(12, '0'));

/** A comparator by code unit. */
export const compareText = (first, second) =>
  Number(first > second) - Number(first < second);

/**
 * Returns `records` in alphabetical order of the text at `key`, after any leading
 * symbols. On Hermes, `Intl.Collator` would call the platform for each comparison.
 */
export const sortByText = (records, key) =>
  records
    .map(record => ({ record, sortKey: createSortKey(record[key]) }))
    .sort((first, second) => compareText(first.sortKey, second.sortKey))
    .map(({ record }) => record);

/** Returns "A", "A and B" or "A, B and C". */
export const formatList = items =>
  items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join('');

/** Returns the form in which names compare: without case or extra spaces. */
export const normalizeName = name =>
  name.trim().replace(/\s+/g, ' ').toLowerCase();
