import fc from 'fast-check';
import { createSearchEntry, matchesQuery, searchEntries } from './search';

test.each([
  ['Reading glasses', ' GLAS '],
  ['Reading glasses', 'glasses reading'],
  ['Nguyễn Đức', 'nguyen duc'],
  ['Reading glasses', 'Where are my glasses?'],
  ['Jose', 'josé'],
  ['O’Brien', "o'brien"],
  ["O'Brien", 'obrien'],
  ['Hauptstraße', 'strasse'],
  ['李明', '明'],
])('%j matches %j', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test('every word of the query must match', () => {
  expect(matchesQuery('Reading glasses', 'reading lamp')).toBe(false);
});

test('any text matches its own decomposed form', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(matchesQuery(text, text.normalize('NFD'))).toBe(true);
    }),
  );
});

test('a match in the title precedes a match in the notes', () => {
  const records = [
    { title: 'Sam', detail: '', notes: 'Has the spare key' },
    { title: 'Keys', detail: '', notes: '' },
  ];

  expect(searchEntries(records.map(createSearchEntry), 'key')).toEqual([
    records[1],
    records[0],
  ]);
});
