/** Returns the integers from 0 to `length - 1`. */
export const createRange = length =>
  Array.from({ length }, (_, index) => index);

export const sumBy = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0);

export const splitIntoChunks = (items, chunkSize) =>
  createRange(Math.ceil(items.length / chunkSize)).map(index =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
