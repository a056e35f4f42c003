import { countDistinct } from '../../../../test/gameProperties';
import { PICTURES_BY_NAME } from '../../pictureCategories';
import { CARDS_PER_ROUND } from '../rules';
import { SETS_BY_TIER } from '.';

const ALTERNATE_SETS = SETS_BY_TIER[5].map(set => set.alternateSet);
const ALL_SETS = [...Object.values(SETS_BY_TIER).flat(), ...ALTERNATE_SETS];

const listItems = set => set.bins.flatMap(bin => bin.items);

test.each([
  [1, 2],
  [2, 3],
  [3, 4],
  [4, 4],
])('tier %i has at least eight sets of %i bins', (tier, binCount) => {
  const sets = SETS_BY_TIER[tier];

  expect(sets.length).toBeGreaterThanOrEqual(8);
  expect(sets.filter(set => set.bins.length !== binCount)).toEqual([]);
});

test('no item is in two bins of a set', () => {
  const itemLists = ALL_SETS.map(listItems);

  expect(
    itemLists.filter(items => countDistinct(items) < items.length),
  ).toEqual([]);
});

test('each set has enough items for a round', () => {
  expect(
    ALL_SETS.filter(set => listItems(set).length < CARDS_PER_ROUND),
  ).toEqual([]);
});

test('each item of tiers 1 to 3 has a picture', () => {
  const items = [1, 2, 3]
    .flatMap(tier => SETS_BY_TIER[tier])
    .flatMap(listItems);

  expect(items.filter(item => !PICTURES_BY_NAME[item])).toEqual([]);
});

test('each item of an alternate set has a bin under the first question', () => {
  for (const set of SETS_BY_TIER[5]) {
    expect(listItems(set)).toEqual(
      expect.arrayContaining(listItems(set.alternateSet)),
    );
  }
});

test('a bin name or a word card has at most 10 characters', () => {
  const texts = [
    ...ALL_SETS.flatMap(set => set.bins.map(bin => bin.name)),
    ...SETS_BY_TIER[4].flatMap(listItems),
  ];

  expect(texts.filter(text => text.length > 10)).toEqual([]);
});

test('a question fits one line of 23 characters', () => {
  expect(ALL_SETS.filter(set => set.question.length > 23)).toEqual([]);
});
