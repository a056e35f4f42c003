import { foldText } from '../../utils/text';

/**
 * Returns `text` as terms match it: folded, with a space on both sides of each
 * word, and with "500mg" as two words.
 */
export const createSearchText = text =>
  ` ${foldText(text).replace(/(\d)(?=[a-z])/g, '$1 ')} `;
