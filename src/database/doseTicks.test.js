import { buildDoseTick, buildMedication } from '../../dev/scenarios/records';
import { createDoseStore, setClock } from '../../test/doseStore';
import {
  listCurrentTicks,
  listLatestSlotTicks,
  listNewestTicks,
  listTickedDates,
  listTicksByDoseDate,
} from './doseTicks';

const ASPIRIN = buildMedication({ name: 'Aspirin' });
const METFORMIN = buildMedication();

const buildTicks = (medication, dates) =>
  dates.map(date => buildDoseTick(medication, { date }));

test("Today loads each name's latest tick and no other old one", async () => {
  const latestTicks = [ASPIRIN, METFORMIN].flatMap(medication =>
    buildTicks(medication, ['2026-08-01']),
  );
  const { loadRecords } = await createDoseStore({
    doseTicks: [
      ...latestTicks,
      ...buildTicks(ASPIRIN, ['2026-07-01', '2031-01-01']),
    ],
  });

  expect((await loadRecords()).ticks).toEqual(latestTicks);
});

test('Today loads a tick if either its dose or its instant is recent', async () => {
  const doseTicks = [
    buildDoseTick(ASPIRIN, {
      date: '2027-01-02',
      tickedAt: '2027-01-07T20:00:00.000Z',
    }),
    buildDoseTick(ASPIRIN, {
      date: '2027-01-07',
      tickedAt: '2026-12-01T20:00:00.000Z',
    }),
    buildDoseTick(ASPIRIN),
  ];
  const { loadRecords } = await createDoseStore({ doseTicks });

  expect((await loadRecords()).ticks).toEqual(doseTicks);
});

test('Today loads every tick of the last 24 hours far east of UTC', async () => {
  setTimeZone('Pacific/Kiritimati');
  setClock('2027-01-08T01:00');
  const doseTicks = [
    buildDoseTick(ASPIRIN, {
      date: '2027-01-06',
      tickedAt: '2027-01-06T12:00:00.000Z',
    }),
    buildDoseTick(ASPIRIN, { date: '2027-01-07' }),
  ];
  const { loadRecords } = await createDoseStore({ doseTicks });

  expect((await loadRecords()).ticks).toEqual(doseTicks);
});

test('a page of History has the newest ticks', async () => {
  const doseTicks = buildTicks(ASPIRIN, [
    '2027-01-06',
    '2027-01-07',
    '2027-01-05',
  ]);
  const { runQuery } = await createDoseStore({ doseTicks });

  expect(await runQuery(listNewestTicks, { limit: 2 })).toEqual([
    doseTicks[1],
    doseTicks[0],
  ]);
});

test('listTickedDates has each date of an inclusive range once', async () => {
  const { runQuery } = await createDoseStore({
    doseTicks: buildTicks(ASPIRIN, [
      '2027-01-04',
      '2027-01-06',
      '2027-01-05',
      '2027-01-05',
      '2027-01-07',
    ]),
  });
  const expectedFields = {
    medicationId: ASPIRIN.id,
    name: 'Aspirin',
    dose: '500 mg',
  };

  expect(
    await runQuery(listTickedDates, {
      startDate: '2027-01-05',
      endDate: '2027-01-06',
    }),
  ).toEqual([
    { ...expectedFields, date: '2027-01-05' },
    { ...expectedFields, date: '2027-01-06' },
  ]);
});

describe('the query plan', () => {
  const DATE = '2027-01-08';
  const PARAMETERS = {
    date: DATE,
    startDate: DATE,
    endDate: DATE,
    medicationId: 'a',
    doseTime: '08:00',
    limit: 60,
  };

  const explainQuery = async query => {
    const { runQuery } = await createDoseStore({});
    const steps = await runQuery(transaction =>
      query(
        {
          execute: (sql, values) =>
            transaction.execute(`EXPLAIN QUERY PLAN ${sql}`, values),
        },
        PARAMETERS,
      ),
    );
    return steps.map(step => step.detail).join('\n');
  };

  test.each([
    listCurrentTicks,
    listLatestSlotTicks,
    listTickedDates,
    listTicksByDoseDate,
  ])('of %p never scans the history', async query => {
    const plan = await explainQuery(query);

    expect(plan).toContain('SEARCH doseTicks USING');
    expect(plan).not.toMatch(
      /SCAN doseTicks|SEARCH doseTicks$|\(tickedAt<\?\)/m,
    );
  });

  test('of listNewestTicks reads the index in order, without sorting', async () => {
    expect(await explainQuery(listNewestTicks)).toBe(
      'SCAN doseTicks USING INDEX doseTicksByInstant',
    );
  });
});
