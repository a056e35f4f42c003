/** More characters than three lines of a tablet hold. */
export const PREVIEW_LENGTH = 240;

export const createPreview = text =>
  Array.from(text).slice(0, PREVIEW_LENGTH).join('');

/** Returns "1 person" or "3 people". */
export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${count} ${count === 1 ? singular : plural}`;

/** Counts code points, as SQLite's `length()` does. */
export const countCharacters = text => Array.from(text).length;

/** Joins the non-empty parts of a screen-reader label. */
export const joinLabelParts = (...parts) => parts.filter(Boolean).join(', ');

/** Returns `records` in alphabetical order of the text at `key`, after any leading symbols. */
export const sortByText = (records, key) => {
  const collator = new Intl.Collator('en-US', { numeric: true });
  return records
    .map(record => ({
      record,
      text: record[key].replace(/^[^\p{L}\p{N}]+/u, ''),
    }))
    .sort((first, second) => collator.compare(first.text, second.text))
    .map(({ record }) => record);
};

/** Returns "A", "A and B" or "A, B and C". */
export const formatList = items =>
  items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join('');

/** Returns the form in which names compare: without case or extra spaces. */
export const normalizeName = name =>
  name.trim().replace(/\s+/g, ' ').toLowerCase();
