import {
  buildRoutineItem,
  buildRoutineTick,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { listRoutineItems } from './routineItems';
import { deleteRoutineTick } from './routineTicks';

const TODAY = '2027-01-08';
const ITEMS = ['Walk', 'Stretch', 'Read'].map(label =>
  buildRoutineItem({ label }),
);
const [, STRETCH] = ITEMS;

const createTickedStore = dates =>
  createTestStore({
    records: {
      routineItems: ITEMS,
      routineTicks: dates.map(date =>
        buildRoutineTick({ itemId: STRETCH.id, date }),
      ),
    },
  });

// A tick can be dated tomorrow after travel west.
test.each([
  ['2027-01-07', 'previousTickedAt', ['Stretch']],
  ['2027-01-08', 'tickedAt', ['Stretch']],
  ['2027-01-09', 'tickedAt', []],
])(
  'on January 8, a tick of Stretch on %s sets %s of %j',
  async (date, fieldName, expectedLabels) => {
    const { runQuery } = await createTickedStore([date]);

    const items = await runQuery(listRoutineItems, { date: TODAY });

    expect(
      items.filter(item => item[fieldName]).map(item => item.label),
    ).toEqual(expectedLabels);
  },
);

test('unticking keeps the ticks of the adjacent dates', async () => {
  const { runQuery, readTables } = await createTickedStore([
    '2027-01-07',
    TODAY,
    '2027-01-09',
  ]);

  await runQuery(deleteRoutineTick, { itemId: STRETCH.id, date: TODAY });

  expect((await readTables()).routineTicks.map(tick => tick.date)).toEqual([
    '2027-01-07',
    '2027-01-09',
  ]);
});
