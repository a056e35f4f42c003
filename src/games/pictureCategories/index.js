import { createRange } from '../../utils/arrays';
import { shuffleItems } from '../../utils/random';
import animals from './animals';
import clothes from './clothes';
import fruit from './fruit';
import music from './music';
import sports from './sports';
import tools from './tools';
import vegetables from './vegetables';
import vehicles from './vehicles';

/** Each item must fit exactly one category, in everyday speech too. */
export const PICTURE_CATEGORIES = [
  animals,
  clothes,
  fruit,
  music,
  sports,
  tools,
  vegetables,
  vehicles,
];

/** Returns `count` different items, taken from each of `categories` in rotation. */
export const sampleItemsEvenly = (categories, count, random) => {
  const itemLists = categories.map(category =>
    shuffleItems(category.items, random),
  );
  return createRange(count).map(index =>
    itemLists[index % itemLists.length].pop(),
  );
};
