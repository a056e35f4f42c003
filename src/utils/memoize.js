/** Caches the results of `compute`, a pure function of one string. */
export const memoize = compute => {
  const resultsByText = new Map();
  return text => {
    if (!resultsByText.has(text)) {
      resultsByText.set(text, compute(text));
    }
    return resultsByText.get(text);
  };
};
