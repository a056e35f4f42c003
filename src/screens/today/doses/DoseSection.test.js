import { screen } from '@testing-library/react-native';
import {
  buildDoseTick,
  buildMedication,
} from '../../../../dev/scenarios/records';
import {
  advanceTime,
  listControlNames,
  pressButton,
  pressControl,
  pressElement,
  resumeAppAt,
  touchElement,
} from '../../../../test/actions';
import { renderScreen } from '../../../../test/renderScreen';
import { useCurrentDate } from '../../../context/ClockContext';
import { useQuery } from '../../../hooks/useQuery';
import { loadDoseRecords } from '../../../queries/doses';
import DoseSection from './DoseSection';

const ASPIRIN = buildMedication({ name: 'Aspirin', dose: '' });
const METFORMIN = buildMedication({ dose: '', times: ['08:00', '18:00'] });

const DoseScreen = () => {
  const { data } = useQuery(loadDoseRecords, { currentDate: useCurrentDate() });
  return data && <DoseSection doseRecords={data} />;
};

const renderDoses = (medications, doseTicks = []) =>
  renderScreen(DoseScreen, { records: { medications, doseTicks } });

const pressDose = name => pressControl('checkbox', name);

const countTickedRows = () =>
  screen.queryAllByRole('checkbox', { checked: true }).length;

test('ticks on two rows show before their slow writes end, and both are stored', async () => {
  const { device, readTables } = await renderDoses([ASPIRIN, METFORMIN]);
  device.callDelayMs = 300;

  await pressDose('8:00 AM, Aspirin');
  await pressDose('8:00 AM, Metformin');

  const expectedNames = [
    '8:00 AM, Aspirin, Checked off at 9:41 AM',
    '8:00 AM, Metformin, Checked off at 9:41 AM',
    '6:00 PM, Metformin, Last checked off today at 9:41 AM',
  ];
  expect(listControlNames('checkbox')).toEqual(expectedNames);
  device.callDelayMs = 0;
  await advanceTime(300);
  expect(listControlNames('checkbox')).toEqual(expectedNames);
  expect((await readTables()).doseTicks).toHaveLength(2);
});

test('a reload from before a tick does not reopen its row', async () => {
  const { device } = await renderDoses([ASPIRIN, METFORMIN]);
  device.callDelayMs = 300;
  await pressDose('8:00 AM, Aspirin');
  await advanceTime(1000);
  await pressDose('8:00 AM, Metformin');

  // The first tick's reload and the second tick's write end in one render.
  await advanceTime(15_000);

  expect(countTickedRows()).toBe(2);
});

test('unticks of two rows both count while the writes are slow', async () => {
  const medications = [ASPIRIN, buildMedication()];
  const { device, readTables } = await renderDoses(
    medications,
    medications.map(medication => buildDoseTick(medication)),
  );
  device.callDelayMs = 300;

  for (const name of [/Aspirin/, /Metformin/]) {
    await pressDose(name);
    await pressButton('Remove');
  }

  device.callDelayMs = 0;
  await advanceTime(300);
  expect((await readTables()).doseTicks).toEqual([]);
});

test('a tick whose write fails reverts, with a message that names it', async () => {
  const { device } = await renderDoses([ASPIRIN]);
  device.failingCalls = ['database.write'];

  await pressDose('8:00 AM, Aspirin');

  expect(countTickedRows()).toBe(0);
  expect(
    screen.getByText(/^Couldn't save the check mark for Aspirin/),
  ).toBeOnTheScreen();
});

test('pressing a confirmed early dose again during its slow write offers no untick', async () => {
  const { device } = await renderDoses([METFORMIN]);
  device.callDelayMs = 300;
  await pressDose(/^6:00 PM/);
  await pressButton('Yes, I took it');

  await pressDose(/^6:00 PM/);

  expect(screen.queryByText('Remove the check mark?')).not.toBeOnTheScreen();
  await advanceTime(15_000);
  expect(countTickedRows()).toBe(1);
});

test.each([
  ['on Today', [/Aspirin/, 'Remove']],
  ['in History', ['History', /^9:41 AM/, 'Remove', 'Back']],
])('a new tick that is removed %s reopens its row', async (_, labels) => {
  await renderDoses([ASPIRIN]);
  await pressDose(/Aspirin/);

  for (const label of labels) {
    await pressElement(screen.getByLabelText(label));
  }

  expect(listControlNames('checkbox')).toEqual(['8:00 AM, Aspirin']);
});

test('a ticked dose that is pressed twice, 500 ms apart, stays ticked', async () => {
  const { readTables } = await renderDoses([ASPIRIN], [buildDoseTick(ASPIRIN)]);

  await touchElement(screen.getByRole('checkbox'));
  await advanceTime(500);
  await touchElement(screen.getByRole('button', { name: 'Remove' }));

  expect((await readTables()).doseTicks).toHaveLength(1);
});

test('a question that stays open past 4 AM unticks the dose that it named', async () => {
  const ticks = [
    buildDoseTick(ASPIRIN),
    buildDoseTick(ASPIRIN, { date: '2027-01-09' }),
  ];
  const { readTables } = await renderDoses([ASPIRIN], ticks);
  await pressDose(/^8:00 AM/);

  await resumeAppAt('2027-01-09T09:00');
  await pressButton('Remove');

  expect((await readTables()).doseTicks).toEqual([ticks[1]]);
});

test('a finished group collapses only on the next visit, and opens on a tap', async () => {
  await renderDoses([METFORMIN]);
  await pressDose(/^8:00 AM/);
  expect(countTickedRows()).toBe(1);

  await pressButton('History');
  await pressButton('Back');
  expect(countTickedRows()).toBe(0);

  await pressButton('8:00 AM: all checked off');
  expect(countTickedRows()).toBe(1);
});

test('a ticked row moves below the open ones only on the next visit', async () => {
  await renderDoses([ASPIRIN, METFORMIN]);
  await pressDose('8:00 AM, Aspirin');
  expect(listControlNames('checkbox')[0]).toMatch(/Aspirin/);

  await resumeAppAt('2027-01-08T09:50');

  expect(listControlNames('checkbox')[0]).toBe('8:00 AM, Metformin');
});

test("at 2:10 AM Friday's list shows its last group, its open group and the next dose", async () => {
  const tick = buildDoseTick(METFORMIN, { doseTime: '18:00' });
  jest.setSystemTime(new Date('2027-01-09T02:10'));

  await renderDoses([METFORMIN], [tick]);

  for (const text of [
    "Friday's medications",
    'Not checked off. It may still have been taken.',
    'Checked off at 6:00 PM',
    'Next: 8:00 AM, in the morning',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('"I took this now" states the last time and the count before it ticks', async () => {
  const medication = { ...ASPIRIN, frequency: 'asNeeded', times: [] };
  await renderDoses([medication], [buildDoseTick(medication)]);

  await pressButton('I took this now: Aspirin');
  expect(
    screen.getByText('Aspirin Last at 8:05 AM. Once in the last 24 hours.'),
  ).toBeOnTheScreen();

  await pressButton('Yes, I took it');
  expect(
    screen.getByText('Last at 9:41 AM. Twice in the last 24 hours.'),
  ).toBeOnTheScreen();
});

test('says how many medications it leaves out', async () => {
  await renderDoses([{ ...ASPIRIN, frequency: null }]);

  expect(
    screen.getByText(/^1 medication is not listed here/),
  ).toBeOnTheScreen();
});

test('the note about a restore lasts 24 hours', async () => {
  const note = 'Check marks made after the backup may be missing.';
  await renderScreen(DoseScreen, {
    records: { medications: [ASPIRIN] },
    settings: { restoredAt: '2027-01-07T14:42:00.000Z' },
  });
  expect(screen.getByText(note)).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.queryByText(note)).not.toBeOnTheScreen();
});

test('each open row of an earlier time says that it may have been taken', async () => {
  jest.setSystemTime(new Date('2027-01-08T18:41'));

  await renderDoses([ASPIRIN, METFORMIN], [buildDoseTick(ASPIRIN)]);

  expect(listControlNames('checkbox')).toEqual([
    '8:00 AM, Metformin, Not checked off. It may still have been taken.',
    '8:00 AM, Aspirin, Checked off at 8:00 AM',
    '6:00 PM, Metformin',
  ]);
});
