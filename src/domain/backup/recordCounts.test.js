import { compareRecordCounts } from './recordCounts';

test.each([
  ['only the backup', { people: 1 }, {}, { count: 1, replacedCount: 0 }],
  ['only the phone', {}, { people: 3 }, { count: 0, replacedCount: 3 }],
  ['both', { people: 2 }, { people: 2 }, { count: 2, replacedCount: 2 }],
])(
  'lists a part that is in %s',
  (_, backupCounts, replacedCounts, expectedCounts) => {
    expect(compareRecordCounts(backupCounts, replacedCounts)).toMatchObject([
      { part: 'people', ...expectedCounts },
    ]);
  },
);

test('omits a part that is empty in the backup and on the phone', () => {
  expect(compareRecordCounts({ people: 0 }, { people: 0 })).toEqual([]);
});
