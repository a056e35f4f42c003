import {
  buildMedication,
  buildRoutineItem,
  buildRoutineTick,
} from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { loadRoutine } from '../queries/routine';
import { addRoutineSuggestion, setRoutineTick } from './routine';

const YESTERDAY = '2027-01-07';
const TODAY = '2027-01-08';
const WALK = buildRoutineItem({ label: 'Walk' });
const STRETCH = buildRoutineItem({ label: 'Stretch' });

const createRoutineStore = async records => {
  const { store, runQuery } = await createTestStore({ records });
  return {
    store,
    readRoutine: () => runQuery(loadRoutine, { currentDate: TODAY }),
  };
};

describe('ticks', () => {
  const applyTick = async (routineTicks, item, isTicked) => {
    const { store, readRoutine } = await createRoutineStore({
      routineItems: [WALK, STRETCH],
      routineTicks,
    });
    await store.dispatch(
      setRoutineTick({ itemId: item.id, date: TODAY }, isTicked),
    );
    const { items } = await readRoutine();
    const listLabels = key =>
      items.filter(row => row[key]).map(row => row.label);
    return {
      today: listLabels('tickedAt'),
      yesterday: listLabels('previousTickedAt'),
    };
  };

  test('ticking one item leaves the other open', async () => {
    expect(await applyTick([], STRETCH, true)).toEqual({
      today: ['Stretch'],
      yesterday: [],
    });
  });

  test("ticking one item keeps the other's tick", async () => {
    const ticks = [buildRoutineTick({ itemId: WALK.id })];

    expect((await applyTick(ticks, STRETCH, true)).today).toEqual([
      'Walk',
      'Stretch',
    ]);
  });

  test("unticking keeps the other item's tick and yesterday's", async () => {
    const ticks = [
      buildRoutineTick({ itemId: WALK.id, date: YESTERDAY }),
      buildRoutineTick({ itemId: WALK.id }),
      buildRoutineTick({ itemId: STRETCH.id, date: '2027-01-06' }),
      buildRoutineTick({ itemId: STRETCH.id }),
    ];

    expect(await applyTick(ticks, WALK, false)).toEqual({
      today: ['Stretch'],
      yesterday: ['Walk'],
    });
  });
});

describe('suggestions', () => {
  test('a repeated press adds one item', async () => {
    const { store, readRoutine } = await createRoutineStore({
      routineItems: [WALK],
    });
    const suggestion = { label: 'Nap', category: 'rest' };

    await store.dispatch(addRoutineSuggestion(suggestion));
    await store.dispatch(addRoutineSuggestion(suggestion));

    expect((await readRoutine()).items).toMatchObject([
      { label: 'Walk' },
      { label: 'Nap' },
    ]);
  });

  test.each([
    ['daily', ['meals', 'hydration', 'rest']],
    [null, ['medication', 'meals', 'hydration', 'rest']],
  ])(
    'beside a medication with frequency=%s they cover %j',
    async (frequency, expected) => {
      const { readRoutine } = await createRoutineStore({
        routineItems: [WALK],
        medications: [buildMedication({ frequency })],
      });

      const { suggestions } = await readRoutine();

      expect(suggestions.map(({ category }) => category)).toEqual(expected);
    },
  );

  test.each([
    ['was added today', true, { createdDate: TODAY }],
    ['was added yesterday', false, { createdDate: YESTERDAY }],
    ['is deleted', true, { createdDate: YESTERDAY, active: false }],
  ])(
    'if the first of two items %s, isNewRoutine is %s',
    async (_, expected, fields) => {
      const { readRoutine } = await createRoutineStore({
        routineItems: [
          buildRoutineItem(fields),
          buildRoutineItem({ createdDate: TODAY }),
        ],
      });

      expect((await readRoutine()).isNewRoutine).toBe(expected);
    },
  );
});

test('a suggestion with the name of a saved item adds no second one', async () => {
  const item = buildRoutineItem({
    label: 'Eat a good meal',
    category: 'other',
  });
  const { store, readRoutine } = await createRoutineStore({
    routineItems: [item],
  });

  await store.dispatch(
    addRoutineSuggestion({ label: 'Eat a good meal', category: 'meals' }),
  );

  expect((await readRoutine()).items).toHaveLength(1);
});
