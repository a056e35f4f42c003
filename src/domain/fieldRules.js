// A field rule takes a value from a form or a backup file. It returns
// `{ value }`, the value to store, or `{ error }`, the message for the user.
import { countCharacters, formatCount } from '../utils/text';

const INVALID_TEXT_ERROR = 'Please enter this as text.';

// SQLite ends a string at NUL, and `trim` keeps a zero-width space.
const normalizeText = text =>
  text
    .replaceAll('\0', '')
    .replaceAll('\u200B', '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();

/** Text is optional unless the rule has a `requiredError`. */
export const createTextRule = (maxLength, requiredError) => input => {
  if (typeof (input ?? '') !== 'string') {
    return { error: INVALID_TEXT_ERROR };
  }
  const value = normalizeText(input ?? '');
  if (requiredError && !/[^\s\p{Cf}]/u.test(value)) {
    return { error: requiredError };
  }
  const excessCount = countCharacters(value) - maxLength;
  if (excessCount > 0) {
    return {
      error: `This is too long. Please shorten it by ${formatCount(excessCount, 'letter')}.`,
    };
  }
  return { value };
};

export const createRule = (isValid, error) => value =>
  isValid(value) ? { value } : { error };

/** Applies `rule`, except that a missing value becomes `defaultValue`. */
export const createOptionalRule = (rule, defaultValue) => value =>
  value === undefined || value === null ? { value: defaultValue } : rule(value);

export const createBooleanRule = defaultValue =>
  createOptionalRule(
    createRule(value => typeof value === 'boolean', 'Please choose on or off.'),
    defaultValue,
  );

/**
 * Applies `rules`, which maps field names to rules, to `values`. `record` holds
 * the valid fields and `errors` the messages of the others.
 */
export const parseRecord = (rules, values) => {
  const record = {};
  const errors = {};
  for (const [field, rule] of Object.entries(rules)) {
    const { value, error } = rule(values[field], values);
    if (error) {
      errors[field] = error;
    } else {
      record[field] = value;
    }
  }
  return { record, errors };
};
