import { createTestStore } from '../../test/createTestServices';
import { listCompletedResults } from './completedResults';

test('searches only the date range of an index', async () => {
  const { runQuery } = await createTestStore();

  const plan = await runQuery(({ execute }) =>
    listCompletedResults(
      {
        execute: (sql, parameters) =>
          execute(`EXPLAIN QUERY PLAN ${sql}`, parameters),
      },
      { startDate: '2026-12-10', endDate: '2027-01-08' },
    ),
  );

  expect(plan.map(step => step.detail)).toEqual([
    'SEARCH gameResults USING INDEX gameResultsByDate (skipped=? AND playedDate>? AND playedDate<?)',
  ]);
});
