import fc from 'fast-check';
import { buildMedication } from '../dev/scenarios/records';
import { listNewestTicks } from '../src/database/doseTicks';
import { listAsNeededRows } from '../src/domain/doses/asNeeded';
import { getSlotListDate } from '../src/domain/doses/slots';
import { getListDate } from '../src/domain/schedule';
import { saveMedication } from '../src/operations/medications';
import { deleteRecord } from '../src/operations/records';
import { readClock } from '../src/utils/dates';
import { restoreBackupFile, saveBackupFile } from './backupData';
import { createDoseStore, setClock } from './doseStore';

const MEDICATIONS = [
  buildMedication({ times: ['08:00', '22:00'] }),
  buildMedication({ dose: '850 mg', times: ['00:30', '08:00'] }),
  buildMedication({ name: 'Warfarin', frequency: 'weekly', weekdays: [5, 6] }),
  buildMedication({ name: 'Ibuprofen', frequency: 'asNeeded', times: [] }),
];
const TIMES = ['00:30', '03:30', '04:00', '08:00', '12:00', '22:00'];
const TIME_ZONES = [
  'America/New_York',
  'Pacific/Pago_Pago',
  'Asia/Kolkata',
  'Pacific/Kiritimati',
];
const CLOCK_STEPS_MIN = [-1500, -60, 45, 200, 700, 1100, 1440];
const EDITS = [
  { name: 'Aspirin' },
  { dose: '1 g' },
  { frequency: 'daily', times: ['03:30', '12:00'] },
  { frequency: 'asNeeded', times: [] },
  { frequency: null },
  { endDate: '2027-01-07' },
];

const pickItem = (items, index) => items[index % items.length];

const describeFacts = ({ name, dose, tickedAt, utcOffsetMin }) =>
  `${tickedAt} ${utcOffsetMin} ${name} ${dose}`;

const tickOpenRow = async (context, { index }) => {
  const { medications, ticks } = await context.loadRecords();
  const rows = [
    ...(await context.listRows()),
    ...listAsNeededRows(medications, ticks, readClock()).rows,
  ];
  const row = pickItem(
    rows.filter(({ tick }) => !tick),
    index,
  );
  if (row) {
    await context.tickRow(row);
    const instant = new Date();
    context.expectedFacts.push(
      describeFacts({
        ...row,
        tickedAt: instant.toISOString(),
        utcOffsetMin: -instant.getTimezoneOffset(),
      }),
    );
  }
};

const createMedicationAction =
  applyAction =>
  async (context, { index, variant }) => {
    const medication = pickItem(
      (await context.loadRecords()).medications,
      index,
    );
    return medication && applyAction(context, medication, variant);
  };

const ACTIONS = {
  tick: tickOpenRow,
  add: (context, { index }) =>
    context.dispatch(
      saveMedication({ ...pickItem(MEDICATIONS, index), id: undefined }),
    ),
  edit: createMedicationAction((context, medication, variant) =>
    context.dispatch(
      saveMedication({ ...medication, ...pickItem(EDITS, variant) }),
    ),
  ),
  changeTime: createMedicationAction((context, medication, variant) => {
    const { times } = medication;
    const unusedTime = pickItem(
      TIMES.filter(time => !times.includes(time)),
      variant,
    );
    return (
      times.length > 0 &&
      context.changeTimes(medication, {
        [pickItem(times, variant)]: unusedTime,
      })
    );
  }),
  delete: createMedicationAction((context, { id }) =>
    context.dispatch(deleteRecord('medications', id)),
  ),
  saveBackup: async context => {
    context.backupBytes = (await saveBackupFile(context)).bytes;
  },
  restore: context => restoreBackupFile(context, context.backupBytes),
  changeClock: (context, { variant }) =>
    jest.setSystemTime(
      Date.now() + pickItem(CLOCK_STEPS_MIN, variant) * 60_000,
    ),
  travel: (context, { variant }) => setTimeZone(pickItem(TIME_ZONES, variant)),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'tick',
    'tick',
    'tick',
    'changeClock',
    ...Object.keys(ACTIONS),
  ),
  index: fc.nat(20),
  variant: fc.nat(20),
});

const expectEachTickListedOnce = async (context, storedTicks) => {
  const listedIds = (await context.listRows())
    .filter(row => row.tick)
    .map(row => row.tick.id);
  expect(listedIds.length).toBeLessThanOrEqual(context.expectedFacts.length);
  expect(new Set(listedIds).size).toBe(listedIds.length);

  const listDate = getListDate(readClock().dateTime);
  const currentIds = storedTicks
    .filter(tick => tick.doseTime && getSlotListDate(tick) === listDate)
    .map(tick => tick.id);
  expect(listedIds).toEqual(expect.arrayContaining(currentIds));
};

test('no sequence of actions loses, alters, hides or repeats a tick', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 30, size: 'max' }),
      async steps => {
        setTimeZone('America/New_York');
        setClock('2027-01-08T09:41');
        const context = {
          ...(await createDoseStore({ medications: MEDICATIONS })),
          expectedFacts: [],
        };
        await ACTIONS.saveBackup(context);

        for (const step of steps) {
          jest.setSystemTime(Date.now() + 1000);
          await ACTIONS[step.action](context, step);

          const storedTicks = await context.runQuery(listNewestTicks, {
            limit: 100,
          });
          expect(storedTicks.map(describeFacts).sort()).toEqual(
            [...context.expectedFacts].sort(),
          );
          await expectEachTickListedOnce(context, storedTicks);
        }
      },
    ),
    { numRuns: 25 },
  ));
