// `random` returns a number in [0, 1), like `Math.random`.

const pickItem = (items, random) => items[Math.floor(random() * items.length)];

/** Returns a Fisher-Yates shuffled copy of `items`. */
export const shuffleItems = (items, random) => {
  const shuffled = [...items];
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = Math.floor(random() * (index + 1));
    [shuffled[index], shuffled[swapIndex]] = [
      shuffled[swapIndex],
      shuffled[index],
    ];
  }
  return shuffled;
};

/** Returns up to `count` items, drawn without replacement. */
export const sampleItems = (items, count, random) =>
  shuffleItems(items, random).slice(0, count);

/**
 * Returns up to `count` items in random order, drawn without replacement from
 * each of `itemLists` in rotation.
 */
export const sampleEvenly = (itemLists, count, random) => {
  const items = shuffleItems(itemLists, random)
    .flatMap(itemList =>
      shuffleItems(itemList, random).map((item, rank) => ({ item, rank })),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
  return shuffleItems(items.slice(0, count), random);
};

/** Returns `length` random items, of which no two adjacent ones are equal. */
export const createSequence = (items, length, random) => {
  const sequence = [];
  while (sequence.length < length) {
    const candidates = items.filter(item => item !== sequence.at(-1));
    sequence.push(pickItem(candidates, random));
  }
  return sequence;
};
