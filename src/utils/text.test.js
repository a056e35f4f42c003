import fc from 'fast-check';
import { foldText, sortByText } from './text';

test.each([
  ['  Wi-Fi:\npass_word! ', 'wi fi pass word'],
  ["O’Brien, O'Brien", 'obrien obrien'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['Əliyev «Straße»', 'aliyev strasse'],
  ['李明。🌷', '李明 🌷'],
])('folds %j to %j', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});

test('folds ASCII text the same way beside an accented letter', () => {
  fc.assert(
    fc.property(fc.string(), text => {
      expect(foldText(`é ${text}`)).toBe(foldText(`e ${text}`));
    }),
  );
});

test.each([
  ['without case or accents', ['anna', 'Émile', 'Eve', 'José', 'Joy']],
  ['after leading symbols', ["O'Brien", '🌷 Rosa', 'Sam']],
  ['numbers by value', ['Box 2', 'Box 10']],
  ['in any script', ['Zoe', 'анна', 'Борис', 'محمد', '李明']],
])('sorts %s', (_, expectedNames) => {
  const records = expectedNames.map(name => ({ name })).reverse();

  const sortedRecords = sortByText(records, 'name');

  expect(sortedRecords.map(record => record.name)).toEqual(expectedNames);
});
