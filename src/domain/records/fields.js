// A field describes one column:
// - `isStorable(value)` tells whether the database and a backup may hold the
//   value. It must never become stricter, or older backups would be refused.
// - `defaultValue` starts a new record, and fills a backup that lacks the field.
// - `parseInput(input, { values, regionCode })` exists if the user edits the
//   field. It returns `{ value }` to store or `{ error }` to show.
// - `encoding` is 'boolean' or 'json' for a value that SQLite has no type for.
import { isLocalDate } from '../../utils/dates';
import { countCharacters, formatCount } from '../../utils/text';

// SQLite ends a string at NUL, and `trim` keeps a zero-width space.
const normalizeText = text =>
  text
    .replaceAll('\0', '')
    .replaceAll('\u200B', '')
    .replace(/\r\n?/g, '\n')
    .normalize('NFC')
    .trim();

/** The text is optional unless the field has a `requiredError`. */
export const createTextField = (maxLength, requiredError) => ({
  defaultValue: '',
  isStorable: value =>
    typeof value === 'string' &&
    !value.includes('\0') &&
    !(requiredError && value === '') &&
    countCharacters(value) <= maxLength,
  parseInput: input => {
    const value = normalizeText(input);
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
  },
});

export const createIntegerField = (minValue, maxValue = Infinity) => ({
  isStorable: value =>
    Number.isSafeInteger(value) && value >= minValue && value <= maxValue,
});

export const createEnumField = allowedValues => ({
  isStorable: value => allowedValues.includes(value),
});

export const createArrayField = (itemField, maxLength = Infinity) => ({
  encoding: 'json',
  defaultValue: [],
  isStorable: value =>
    Array.isArray(value) &&
    value.length <= maxLength &&
    value.every(item => itemField.isStorable(item)),
});

export const createBooleanField = defaultValue => ({
  encoding: 'boolean',
  defaultValue,
  isStorable: value => typeof value === 'boolean',
});

export const createNullableField = field => ({
  defaultValue: null,
  isStorable: value => value === null || field.isStorable(value),
});

/** Lets an editor set `field` to any storable value. Any other shows `error`. */
export const createEditableField = (field, error = 'Please choose again.') => ({
  ...field,
  parseInput: value => (field.isStorable(value) ? { value } : { error }),
});

export const ID_FIELD = {
  isStorable: value => typeof value === 'string' && /^[\w-]{1,64}$/.test(value),
};

export const DATE_FIELD = { isStorable: isLocalDate };

/** Queries compare timestamps as text, so only the form of `toJSON` is storable. */
export const TIMESTAMP_FIELD = {
  isStorable: value =>
    typeof value === 'string' && new Date(value).toJSON() === value,
};

export const COUNT_FIELD = createIntegerField(0);

export const NAME_FIELD = createTextField(60, 'Please enter a name.');
export const TITLE_FIELD = createTextField(80, 'Please enter a title.');
export const RELATIONSHIP_FIELD = createTextField(40);
export const LONG_TEXT_FIELD = createTextField(5000);

/** The name of a file in the photo directory. It is never a path. */
export const PHOTO_FIELD = createEditableField(
  createNullableField({
    isStorable: value =>
      typeof value === 'string' && /^[\w-]{1,64}\.\w{1,8}$/.test(value),
  }),
);

/** What a personal game remembers about a record that it asked. */
export const RECALL_FIELDS = {
  lastAskedAt: createNullableField(TIMESTAMP_FIELD),
  lastAskedAnswer: createNullableField(createTextField(80)),
  wasMissed: createBooleanField(false),
};
