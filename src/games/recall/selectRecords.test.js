import { createSeededRandom } from '../../../dev/fakes/random';
import { createRange } from '../../utils/arrays';
import { selectRecords } from './selectRecords';

const buildNew = name => ({
  name,
  lastAskedAt: null,
  lastAskedAnswer: null,
  wasMissed: false,
});

const buildAsked = (name, dayOfMonth, fields) => ({
  name,
  lastAskedAt: new Date(Date.UTC(2027, 0, dayOfMonth)).toISOString(),
  lastAskedAnswer: name,
  wasMissed: false,
  ...fields,
});

const selectEntries = (records, level = 1) =>
  selectRecords(record => record.name, {
    level,
    records,
    random: createSeededRandom(1),
  });

const listNames = entries => entries.map(entry => entry.record.name);

test.each([
  [1, 5],
  [3, 7],
  [4, 8],
  [10, 8],
])('level %i takes %i records', (level, expected) => {
  const records = createRange(12).map(index => buildAsked(`Name ${index}`, 1));

  expect(selectEntries(records, level)).toHaveLength(expected);
});

test('takes at most three new records', () => {
  expect(selectEntries([...'ABCDE'].map(buildNew))).toHaveLength(3);
});

test('takes the new, the two oldest missed, then the least recently asked', () => {
  const records = [
    buildAsked('Recent', 3),
    buildAsked('Older', 2),
    buildAsked('Oldest', 1),
    buildAsked('Missed third', 7, { wasMissed: true }),
    buildAsked('Missed second', 6, { wasMissed: true }),
    buildAsked('Missed first', 5, { wasMissed: true }),
    buildNew('New'),
  ];

  expect(listNames(selectEntries(records))).toEqual([
    'New',
    'Missed first',
    'Missed second',
    'Oldest',
    'Older',
  ]);
});

test.each([
  ['new', buildNew('Rosa'), true],
  ['edited', buildAsked('Rosa', 1, { lastAskedAnswer: 'Rose' }), true],
  ['missed', buildAsked('Rosa', 1, { wasMissed: true }), true],
  ['known', buildAsked('Rosa', 1), false],
])(
  'tells whether a record that is %s needs a study card',
  (_, record, needsStudy) => {
    expect(selectEntries([record])).toEqual([{ record, needsStudy }]);
  },
);
