/** Returns `[key, items]` pairs in ascending order of the string `getKey(item)`. */
export const groupBySortedKey = (items, getKey) => {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!itemsByKey.has(key)) {
      itemsByKey.set(key, []);
    }
    itemsByKey.get(key).push(item);
  }
  return [...itemsByKey.keys()].sort().map(key => [key, itemsByKey.get(key)]);
};
