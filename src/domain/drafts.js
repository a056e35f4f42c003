// A draft is `{ table, routeParams, values }`: the editor that was open, the
// parameters of its route and the form's values.
import { EDITOR_ROUTES_BY_TABLE } from '../constants/routes';

const isObject = value => typeof value === 'object' && value !== null;

/** Returns the draft in `text`, or `null` if `text` is missing or unreadable. */
export const parseDraft = text => {
  try {
    const draft = JSON.parse(text);
    const isValid =
      Object.hasOwn(EDITOR_ROUTES_BY_TABLE, draft.table) &&
      isObject(draft.routeParams) &&
      isObject(draft.values);
    return isValid ? draft : null;
  } catch {
    return null;
  }
};
