import { AsYouType, parseDigits } from 'libphonenumber-js/min';
import { removeSpaces } from '../utils/text';

// The limits of E.164 and of the phone column.
const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 15;
const MAX_LENGTH = 20;

const PASTED_LABEL = /^[\p{L} .]+:/u;
const SEPARATORS = /[\s()[\].·\u2212\p{Pd}]+/gu;
// A slash after an area code separates groups. Elsewhere it separates numbers.
const AREA_CODE_SLASH = /^((?:\+\d{1,3} )?\(?\d{2,5}\)? ?)\/(?=(?:\D*\d){6})/;
const EXTENSION =
  /\d{2}[\s)]*(?:[,;]?\s*(?:extension|ext|[x#,;])[\s.:=,]*\d{1,6}#?|\((?:ext|x)?[\s.]*\d{1,6}\))$/i;
// libphonenumber-js has no data for short numbers. These patterns cover the common
// ones, and leave out most area codes and other fragments of a longer number.
const SERVICE_NUMBER_PATTERNS = [
  /^(000|988|99\d|\d11)$/,
  /^1(?!800|888)\d{2,3}$/,
  // The European helplines.
  /^116\d{3}$/,
];
// The library also allows 7 digits, and takes the 1 of "1 202 555 014" as an area code's.
const INCOMPLETE_NANP_NUMBER = /^\+1(?![2-9]\d{9}$)/;

const normalizeInput = input =>
  input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, digit => parseDigits(digit) || digit)
    .replace(PASTED_LABEL, '')
    .trim();

const replaceSeparators = text =>
  text.replace(SEPARATORS, ' ').trim().replace(/^\+ /, '+');

// No message asks to remove a character, which would join or drop digits.
const findInputError = (text, spacedText) => {
  const digitCount = parseDigits(text).length;
  if (text === '') {
    return 'Please enter a phone number.';
  }
  if (EXTENSION.test(text)) {
    return 'Please enter the main number only, without the extension or its digits.';
  }
  if (/\p{L}/u.test(text)) {
    return 'Please enter the whole number in digits. If a word is part of it, press the keys that show its letters.';
  }
  if (
    /[\r\n]/.test(text) ||
    /\d ?[^\d ]+ ?\d/.test(spacedText) ||
    digitCount > MAX_DIGIT_COUNT
  ) {
    return 'Please enter just one phone number, with no extension.';
  }
  if (!/^\+?[\d ]*$/.test(spacedText)) {
    return 'Please enter the phone number alone, with no code before or after it.';
  }
  return digitCount < MIN_DIGIT_COUNT
    ? 'Please enter the whole phone number.'
    : null;
};

/**
 * Returns the grouped form of a possible number, or `null`. A national number
 * keeps its digits. An international one loses a prefix that only a national
 * call uses, such as the 0 of "+44 (0)20".
 */
const formatPossibleNumber = (spacedText, regionCode) => {
  const formatter = new AsYouType(regionCode);
  const nationalText = replaceSeparators(formatter.input(spacedText));
  const phoneNumber = formatter.getNumber();
  if (
    !phoneNumber?.isPossible() ||
    INCOMPLETE_NANP_NUMBER.test(phoneNumber.number)
  ) {
    return null;
  }
  if (formatter.isInternational()) {
    return replaceSeparators(phoneNumber.formatInternational());
  }
  // The formatter does not group a number that lacks a required national prefix.
  const isFormatted =
    nationalText.includes(' ') || nationalText === phoneNumber.formatNational();
  return isFormatted ? nationalText : null;
};

const fitColumn = text =>
  text.length > MAX_LENGTH ? removeSpaces(text) : text;

/** Splits long runs of digits for display. A stored number can be ungrouped. */
export const formatPhoneNumber = phoneNumber =>
  phoneNumber.replace(/\d{7,}/g, digits =>
    digits.replace(/\B(?=(\d{3})*\d{4}$)/g, ' '),
  );

/**
 * Returns `{ value }`, the stored form of a typed or pasted number, or
 * `{ error }`. A number that is not possible in `regionCode` keeps its digits and
 * also has a `warning`. Both messages are for the user.
 */
export const parsePhoneNumber = (input, regionCode) => {
  const text = normalizeInput(input);
  const spacedText = replaceSeparators(text.replace(AREA_CODE_SLASH, '$1 '));
  const error = findInputError(text, spacedText);
  if (error) {
    return { error };
  }
  const digits = removeSpaces(spacedText);
  if (SERVICE_NUMBER_PATTERNS.some(pattern => pattern.test(digits))) {
    return { value: digits };
  }
  const groupedText = formatPossibleNumber(spacedText, regionCode);
  return groupedText
    ? { value: fitColumn(groupedText) }
    : {
        value: fitColumn(spacedText),
        warning: `${formatPhoneNumber(spacedText)} may not be a working number. Please check the area code, and look for a missing or extra digit.`,
      };
};

export const getDialUrl = phoneNumber => `tel:${removeSpaces(phoneNumber)}`;
