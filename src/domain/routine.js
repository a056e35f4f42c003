const SUGGESTIONS = [
  { label: 'Take a short walk', category: 'movement' },
  { label: 'Take my medication', category: 'medication' },
  { label: 'Eat a good meal', category: 'meals' },
  { label: 'Drink some water', category: 'hydration' },
  { label: 'Rest for a while', category: 'rest' },
];

/** Returns the suggestions whose category has no item. Doses cover 'medication'. */
export const listUnusedSuggestions = (items, hasDoses) =>
  SUGGESTIONS.filter(
    ({ category }) =>
      !items.some(item => item.category === category) &&
      !(hasDoses && category === 'medication'),
  );
