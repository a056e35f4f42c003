import { convertToTimestamp } from '../../dev/scenarios/records';
import {
  arrangeRoutine,
  formatRoutineTicks,
  listUnusedSuggestions,
} from './routine';

describe('formatRoutineTicks', () => {
  const formatTicks = (item, currentTime) =>
    formatRoutineTicks(
      {
        tickedAt: null,
        previousTickedAt: convertToTimestamp('2027-01-07', '22:05'),
        ...item,
      },
      currentTime,
    ).replace(/\s/g, ' ');

  test.each([
    ['medication', '03:59', 'Done yesterday at 10:05 PM'],
    ['medication', '04:00', ''],
    ['meals', '03:59', ''],
  ])(
    'a %s item ticked yesterday reads at %s: "%s"',
    (category, time, expected) => {
      expect(formatTicks({ category }, time)).toBe(expected);
    },
  );

  test("keeps yesterday's tick beside one made after midnight", () => {
    const tickedAt = convertToTimestamp('2027-01-08', '01:00');

    expect(formatTicks({ category: 'medication', tickedAt }, '02:00')).toBe(
      'Done at 1:00 AM. Done yesterday at 10:05 PM',
    );
  });
});

describe('arrangeRoutine', () => {
  const items = [
    { id: 'walk', label: 'Walk', category: 'movement' },
    { id: 'water', label: 'Water', category: 'hydration' },
  ];
  const routine = {
    items,
    suggestions: listUnusedSuggestions(items, false),
    isNewRoutine: true,
  };

  test('an item added in this visit takes the row of its suggestion', () => {
    const { listedItems, suggestionRows } = arrangeRoutine(routine, ['water']);

    expect(listedItems).toEqual([items[0]]);
    expect(
      suggestionRows.map(row => row.item?.id ?? row.suggestion.category),
    ).toEqual(['medication', 'meals', 'water', 'rest']);
  });

  test('an established routine has no suggestions', () => {
    expect(arrangeRoutine({ ...routine, isNewRoutine: false }, [])).toEqual({
      listedItems: items,
      suggestionRows: [],
    });
  });
});

test('a suggestion is not offered if an item of another category has its name', () => {
  const items = [{ label: 'take my  medication', category: 'other' }];

  expect(
    listUnusedSuggestions(items, false).map(({ category }) => category),
  ).toEqual(['movement', 'meals', 'hydration', 'rest']);
});
