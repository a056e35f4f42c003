import { createPreview } from '../utils/text';

// Letters that have no decomposed form.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};

/** Removes the differences of case, accents and apostrophes. */
const foldText = text =>
  text
    .replace(/['‘’ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[ßæœøđłıς]/g, letter => PLAIN_LETTERS[letter]);

/** Returns the folded words of `text`, without punctuation. */
export const splitIntoWords = text =>
  foldText(text)
    .split(/[\s\p{P}]+/u)
    .filter(Boolean);

const FILLER_WORDS = ['where', 'is', 'are', 'my', 'the'];

/** Drops the filler of a query such as "where are my glasses". */
const parseQuery = query => {
  const words = splitIntoWords(query);
  const keywords = words.filter(word => !FILLER_WORDS.includes(word));
  return keywords.length > 0 ? keywords : words;
};

const containsWords = (foldedText, words) =>
  words.every(word => foldedText.includes(word));

/** Tells whether `text` contains every word of `query`, in any order. */
export const matchesQuery = (text, query) =>
  containsWords(foldText(text), parseQuery(query));

/** Folds a record's text once, so that each keystroke only compares. */
export const createSearchEntry = record => {
  const { type, title, detail, notes } = record;
  // A phone number is often typed without its spaces.
  const digits = type === 'contact' ? detail.replaceAll(' ', '') : '';
  const foldedTitle = foldText(title);
  return {
    record,
    foldedTitle,
    foldedText: `${foldedTitle} ${foldText(`${detail} ${notes}`)} ${digits}`,
  };
};

/** Returns the matching records. Those whose title matches come first. */
export const searchEntries = (entries, query) => {
  const words = parseQuery(query);
  const titleMatches = [];
  const otherMatches = [];
  for (const { record, foldedTitle, foldedText } of entries) {
    if (containsWords(foldedTitle, words)) {
      titleMatches.push(record);
    } else if (containsWords(foldedText, words)) {
      otherMatches.push(record);
    }
  }
  return [...titleMatches, ...otherMatches];
};

/** Returns `notes` from its first sentence that matches `query`, or from its start. */
export const findExcerpt = (notes, query) => {
  const sentences = [...notes.matchAll(/\S.*?(?:[.!?](?=\s)|$)/gm)];
  const sentence = sentences.find(([text]) => matchesQuery(text, query));
  return createPreview(notes.slice(sentence?.index));
};
