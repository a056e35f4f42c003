import { distance } from 'fastest-levenshtein';

import { WORD_LISTS } from './wordLists';

const areConfusable = (first, second) =>
  distance(first, second) < 2 ||
  first.slice(0, 4) === second.slice(0, 4) ||
  first.includes(second) ||
  second.includes(first);

const findConfusablePairs = ({ words }) =>
  words.flatMap((word, index) =>
    words
      .slice(index + 1)
      .filter(other => areConfusable(word.toLowerCase(), other.toLowerCase()))
      .map(other => [word, other]),
  );

describe('WORD_LISTS', () => {
  it('has 30 differently named lists', () => {
    expect(new Set(WORD_LISTS.map(list => list.name)).size).toBe(30);
  });

  it('has 24 words in each list', () => {
    expect(WORD_LISTS.filter(list => list.words.length !== 24)).toEqual([]);
  });

  it('has only single words of three to seven letters', () => {
    const words = WORD_LISTS.flatMap(list => list.words);

    expect(words.filter(word => !/^[A-Z][a-z]{2,6}$/.test(word))).toEqual([]);
  });

  it('has no two words in a list that look alike', () => {
    expect(WORD_LISTS.flatMap(findConfusablePairs)).toEqual([]);
  });
});
