const searchParameters = new URLSearchParams(window.location.search);

const parseValue = (text, defaultValue) => {
  if (Array.isArray(defaultValue)) {
    return text.split(',');
  }
  return typeof defaultValue === 'string' ? text : JSON.parse(text);
};

/** Returns the query parameters that `defaults` has a key for, with its types. */
export const readQueryParameters = defaults =>
  Object.fromEntries(
    [...searchParameters]
      .filter(([key]) => key in defaults)
      .map(([key, text]) => [key, parseValue(text, defaults[key])]),
  );
