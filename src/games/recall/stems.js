import { stemmer } from 'stemmer';
import { memoize } from '../../utils/memoize';
import { splitIntoWords } from '../../utils/text';

const STOP_WORDS = new Set(
  `a above after against an and around at behind below beneath beside between by
  for from her his in inside into is it its my near next of on or our over the
  their to under underneath with`.split(/\s+/),
);

const MIN_COMPOUND_PART_LENGTH = 3;
const SHARED_PREFIX_LENGTH = 4;

/** Undoes the endings that would hide "key" in "keys" and "shelf" in "shelves". */
const getStem = memoize(word =>
  stemmer(word).replace(/i$/, 'y').replace(/lv$/, 'lf'),
);

/**
 * Returns the stems of the content words of `text`. A text without any, such
 * as "???", is its own only stem, so that it still matches itself.
 */
export const listStems = memoize(text => {
  const stems = splitIntoWords(text)
    .filter(word => !STOP_WORDS.has(word))
    .map(getStem);
  return stems.length > 0 ? stems : [text.trim().toLowerCase()];
});

const containsStem = (stem, part) =>
  part.length >= MIN_COMPOUND_PART_LENGTH && stem.includes(part);

/** Matches equal stems and compounds: "bed" and "bedside", "bookshelf" and "bookcase". */
export const haveCommonRoot = (first, second) =>
  first.slice(0, SHARED_PREFIX_LENGTH) ===
    second.slice(0, SHARED_PREFIX_LENGTH) ||
  containsStem(first, second) ||
  containsStem(second, first);

/**
 * Returns `areSynonyms(firstStem, secondStem)`. Each of `synonymGroups` is a
 * string of words. A word can be in several groups without joining them.
 */
export const createSynonymMatcher = synonymGroups => {
  const synonymsByStem = new Map();
  for (const stems of synonymGroups.map(listStems)) {
    for (const stem of stems) {
      synonymsByStem.set(stem, [...(synonymsByStem.get(stem) ?? []), ...stems]);
    }
  }
  return (first, second) =>
    first === second || (synonymsByStem.get(first)?.includes(second) ?? false);
};

export const haveMatchingStem = (firstStems, secondStems, areMatching) =>
  firstStems.some(first =>
    secondStems.some(second => areMatching(first, second)),
  );
