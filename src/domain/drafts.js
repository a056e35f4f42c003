// A draft is `{ table, routeParams, values }`: the editor that was open, the
// parameters of its route and the form's values.
import { EDITOR_ROUTES_BY_TABLE } from '../constants/routes';

const getJsonType = value => {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
};

/** Returns the draft in `text`, or `null` if `text` is missing or unreadable. */
export const parseDraft = text => {
  try {
    const draft = JSON.parse(text);
    const isValid =
      Object.hasOwn(EDITOR_ROUTES_BY_TABLE, draft.table) &&
      getJsonType(draft.routeParams) === 'object' &&
      getJsonType(draft.values) === 'object';
    return isValid ? draft : null;
  } catch {
    return null;
  }
};
