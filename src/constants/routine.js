export const ROUTINE_CATEGORIES = [
  'movement',
  'medication',
  'meals',
  'hydration',
  'rest',
  'other',
];
