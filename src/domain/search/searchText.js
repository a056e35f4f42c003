import { foldText } from '../../utils/text';

// Unlike a period, this sign survives folding, so "5 mg" does not match "2.5 mg".
const DECIMAL_SIGN = '\u22C5';

// As in ".5 mg".
const LEADING_DECIMAL_POINT = /(^|[\s(])\.(?=\d)/g;

/** Leaves the periods of a date or a phone number, which separate words. */
const markDecimal = number =>
  number.replace(/^(\d+)\.(\d{1,3})$/, `$1${DECIMAL_SIGN}$2`);

/**
 * Returns `text` as terms match it: folded, with a space on both sides of each
 * word, with "500mg" as two words and "2.5" as one.
 */
export const createSearchText = text => {
  const foldedText = foldText(
    text
      .replace(LEADING_DECIMAL_POINT, ' 0.')
      .replace(/\d+(?:\.\d+)+/g, markDecimal),
  );
  return ` ${foldedText.replace(/(\d)(?=[a-z])/g, '$1 ')} `;
};
