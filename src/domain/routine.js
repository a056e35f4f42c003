import { formatTimestampTime } from '../utils/dates';
import { normalizeName } from '../utils/text';
import { LIST_START_TIME } from './schedule';

const SUGGESTIONS = [
  { label: 'Take a short walk', category: 'movement' },
  { label: 'Take my medication', category: 'medication' },
  { label: 'Eat a good meal', category: 'meals' },
  { label: 'Drink some water', category: 'hydration' },
  { label: 'Rest for a while', category: 'rest' },
];

/** Returns the item with the category or the name of `suggestion`, if any. */
export const findMatchingItem = (items, { category, label }) =>
  items.find(
    item =>
      item.category === category ||
      normalizeName(item.label) === normalizeName(label),
  );

/** Returns the suggestions that match no item. Scheduled doses cover 'medication'. */
export const listUnusedSuggestions = (items, hasDoses) =>
  SUGGESTIONS.filter(
    suggestion =>
      !findMatchingItem(items, suggestion) &&
      !(hasDoses && suggestion.category === 'medication'),
  );

/**
 * Splits the result of `loadRoutine` into `listedItems` and `suggestionRows`,
 * each `{ suggestion }` or `{ item }`. An item of `addedItemIds` takes the row
 * of the suggestion that added it, so that no row moves during a visit.
 */
export const arrangeRoutine = (
  { items, suggestions, isNewRoutine },
  addedItemIds,
) => {
  const addedItems = items.filter(item => addedItemIds.includes(item.id));
  const suggestionRows = SUGGESTIONS.flatMap(suggestion => {
    const item = addedItems.find(
      ({ category }) => category === suggestion.category,
    );
    if (item) {
      return [{ item }];
    }
    return isNewRoutine && suggestions.includes(suggestion)
      ? [{ suggestion }]
      : [];
  });

  return {
    listedItems: items.filter(item => !addedItems.includes(item)),
    suggestionRows,
  };
};

/**
 * Returns "Done at 8:05 AM", or '' without a tick. Until 4 AM a medication item
 * also states yesterday's tick, because an empty box invites a second dose.
 */
export const formatRoutineTicks = (
  { category, tickedAt, previousTickedAt },
  currentTime,
) => {
  const showsPreviousTick =
    previousTickedAt &&
    category === 'medication' &&
    currentTime < LIST_START_TIME;

  return [
    tickedAt && `Done at ${formatTimestampTime(tickedAt)}`,
    showsPreviousTick &&
      `Done yesterday at ${formatTimestampTime(previousTickedAt)}`,
  ]
    .filter(Boolean)
    .join('. ');
};
