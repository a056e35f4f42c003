/**
 * Searches for one invalid character. A pattern that repeats over the whole of a
 * long `value` can overflow the backtracking stack of Hermes.
 */
export const isBase64 = value =>
  typeof value === 'string' &&
  value.length % 4 === 0 &&
  !/[^A-Za-z0-9+/]/.test(value.replace(/[=]{1,2}$/, ''));
