/** Parses typed `text` as an integer from `min` to `max`. Returns `{ value }` or `{ error }`. */
export const parseIntegerInput = (text, min, max) => {
  const value = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
  return value >= min && value <= max
    ? { value }
    : { error: `Please enter a number from ${min} to ${max}.` };
};
