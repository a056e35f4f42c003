import { buildAppointment } from '../../dev/scenarios/records';
import { createTestStore } from '../../test/createTestServices';
import { countLaterVisits } from '../database/appointments';
import { deleteRemainingVisits, saveAppointment } from './appointments';

const THERAPY = {
  title: 'Therapy',
  startsAt: '2027-01-12T15:30',
  place: 'Clinic',
  notes: 'Bring shoes.',
};

const buildVisits = seriesId =>
  ['11', '18', '25'].map(day =>
    buildAppointment({
      id: `${seriesId ?? 'single'}-${day}`,
      startsAt: `2027-01-${day}T10:00`,
      seriesId,
    }),
  );

const createStoreWithVisits = () =>
  createTestStore({
    records: { appointments: ['first', 'second', null].flatMap(buildVisits) },
  });

describe('saveAppointment', () => {
  test('stores each visit of a series as a full record', async () => {
    const { store, readTables } = await createTestStore();

    const id = await store.dispatch(
      saveAppointment({ ...THERAPY, recurrence: 'weekly', visitCount: 3 }),
    );

    const { appointments } = await readTables();
    const { seriesId } = appointments[0];
    expect(appointments).toMatchObject([
      { ...THERAPY, id, seriesId: expect.any(String) },
      { ...THERAPY, seriesId, startsAt: '2027-01-19T15:30' },
      { ...THERAPY, seriesId, startsAt: '2027-01-26T15:30' },
    ]);
  });

  test('makes a stored appointment the first visit of a series', async () => {
    const { id, ...fields } = buildAppointment(THERAPY);
    const { store, readTables } = await createTestStore({
      records: { appointments: [{ id, ...fields }] },
    });

    await store.dispatch(
      saveAppointment({ ...THERAPY, id, recurrence: 'monthly', visitCount: 2 }),
    );

    expect((await readTables()).appointments).toMatchObject([
      { id, seriesId: expect.any(String) },
      { startsAt: '2027-02-12T15:30' },
    ]);
  });

  test('edits one visit alone and keeps it in its series', async () => {
    const { store, readTables } = await createStoreWithVisits();

    await store.dispatch(
      saveAppointment({
        ...THERAPY,
        id: 'first-18',
        recurrence: 'once',
        visitCount: 1,
      }),
    );

    const { appointments } = await readTables();
    expect(
      appointments.filter(({ title }) => title === 'Therapy'),
    ).toMatchObject([{ id: 'first-18', seriesId: 'first' }]);
  });
});

test.each([
  ['first-11', 2],
  ['first-25', 0],
  ['single-11', 0],
])('%s has %i later visits', async (id, expected) => {
  const { runQuery } = await createStoreWithVisits();

  expect(await runQuery(countLaterVisits, { id })).toBe(expected);
});

test('deleteRemainingVisits keeps earlier visits and other appointments', async () => {
  const { store, readTables } = await createStoreWithVisits();

  await store.dispatch(deleteRemainingVisits('first-18'));

  expect((await readTables()).appointments).toEqual([
    buildVisits('first')[0],
    ...buildVisits('second'),
    ...buildVisits(null),
  ]);
});
