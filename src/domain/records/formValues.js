export const listEditableFields = fields =>
  Object.entries(fields).filter(([, field]) => field.parseInput);

/** Returns the editable values of `record`. A missing one takes its default. */
export const createFormValues = (fields, record = {}) =>
  Object.fromEntries(
    listEditableFields(fields).map(([name, field]) => [
      name,
      record[name] ?? field.defaultValue,
    ]),
  );

/**
 * Parses the editable `fields` of a form. `record` holds the values to store,
 * and `errors` the message of each invalid field.
 */
export const parseFormValues = (fields, values, regionCode) => {
  const record = {};
  const errors = {};
  for (const [name, field] of listEditableFields(fields)) {
    const { value, error } = field.parseInput(values[name], {
      values,
      regionCode,
    });
    if (error) {
      errors[name] = error;
    } else {
      record[name] = value;
    }
  }
  return { record, errors };
};

/** Compares by value, so choosing the same times again is not a change. */
export const hasChangedValues = (pristineValues, values) =>
  Object.keys({ ...pristineValues, ...values }).some(
    name =>
      JSON.stringify(values[name]) !== JSON.stringify(pristineValues[name]),
  );
