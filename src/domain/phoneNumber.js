const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 15;
const MAX_LENGTH = 20;

const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const SEPARATORS = /[\s()[\].·\u2212\p{Pd}]+/gu;
const TRUNK_PREFIX_AFTER_COUNTRY_CODE =
  /^(\(?(?:\+|00|011)? ?\d{1,3}\)?)[\s.\p{Pd}]*\( ?0 ?\)/u;

// A line break, or a space between two numbers such as "555-0143 555-0178".
const TWO_NUMBERS = /[\r\n]|\d{3}[.\p{Pd}]\d{4}\s+\(?\d{3}/u;

const findFormatError = text => {
  if (/\d *[,;]? *(extension|ext|x|#)[ :=]*\d/i.test(text)) {
    return 'Please remove the extension.';
  }
  if (/\p{L}/u.test(text)) {
    return 'Please remove the letters.';
  }
  if (text.includes('/')) {
    return 'Please enter just one number, and remove the slash.';
  }
  if (text.includes(',')) {
    return 'Please enter just one number, and remove the comma.';
  }
  if (text.lastIndexOf('+') > 0) {
    return 'Please remove the + sign, or put it first.';
  }
  const [symbol] = text.match(/[^\d+ ]/u) ?? [];
  return symbol ? `Please remove the ${symbol} sign.` : null;
};

/**
 * Returns `{ value }`, the stored form of a typed or pasted number, or
 * `{ error }`, the message for the user.
 */
export const parsePhoneNumber = input => {
  const visibleText = input
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .trim();
  if (TWO_NUMBERS.test(visibleText)) {
    return { error: 'Please enter just one number, and remove the other.' };
  }
  const text = visibleText
    .replace(TRUNK_PREFIX_AFTER_COUNTRY_CODE, '$1 ')
    .replace(SEPARATORS, ' ')
    .trim()
    .replace(/^\+ /, '+');

  const error = findFormatError(text);
  if (error) {
    return { error };
  }
  const digitCount = text.replace(/\D/g, '').length;
  if (digitCount === 0) {
    return { error: 'Please enter a phone number.' };
  }
  if (digitCount < MIN_DIGIT_COUNT) {
    return { error: `Please enter at least ${MIN_DIGIT_COUNT} digits.` };
  }
  if (digitCount > MAX_DIGIT_COUNT) {
    return {
      error: `A phone number has at most ${MAX_DIGIT_COUNT} digits. Please remove the extra ones.`,
    };
  }
  return { value: text.length > MAX_LENGTH ? text.replaceAll(' ', '') : text };
};

export const getDialUrl = phoneNumber =>
  `tel:${phoneNumber.replaceAll(' ', '')}`;
