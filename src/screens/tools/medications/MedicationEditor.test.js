import { screen } from '@testing-library/react-native';
import {
  buildDoseTick,
  buildMedication,
} from '../../../../dev/scenarios/records';
import {
  advanceTime,
  enterText,
  listControlNames,
  pressButton,
  pressControl,
  touchElement,
} from '../../../../test/actions';
import { renderScreen } from '../../../../test/renderScreen';
import MedicationList from './MedicationList';

const WARFARIN = buildMedication({
  name: 'Warfarin',
  dose: '',
  times: ['08:00', '18:00'],
});

const renderList = (medications = [WARFARIN]) =>
  renderScreen(MedicationList, {
    records: { medications, doseTicks: [buildDoseTick(WARFARIN)] },
  });

const openEditor = async () => {
  const context = await renderList();
  await pressButton(/^Warfarin/);
  return context;
};

test('a tick follows the time that the user changed', async () => {
  const { readTables } = await openEditor();

  await pressButton('Change 8:00 AM');
  await pressButton('Hour later');
  await pressButton(/^Use /);
  await pressButton('Save');

  expect((await readTables()).doseTicks).toMatchObject([{ doseTime: '09:00' }]);
});

test('"Remove" pressed twice, 500 ms apart, removes one time', async () => {
  await openEditor();

  await touchElement(screen.getByLabelText('Remove 8:00 AM'));
  await advanceTime(500);
  await touchElement(screen.getByLabelText('Remove 6:00 PM'));

  expect(listControlNames('button', /^Change/)).toEqual(['Change 6:00 PM']);
});

test('Back asks nothing after an unchanged time is confirmed', async () => {
  await openEditor();
  await pressButton('Change 8:00 AM');
  await pressButton(/^Use /);

  await pressButton('Back');

  expect(
    screen.getByText('This app does not ring for medications.'),
  ).toBeOnTheScreen();
});

test('adding a medication a second time asks, and shows the first', async () => {
  await renderList();
  await pressButton('Add a medication');
  enterText('Name', 'warfarin');
  await pressControl('radio', 'Every day');
  await pressControl('checkbox', '6:00 PM');

  await pressButton('Save');

  expect(
    screen.getByText(/^Warfarin Every day, 8:00 AM and 6:00 PM If you save/),
  ).toBeOnTheScreen();
});

test('History stays reachable after the last medication is deleted, as the question says', async () => {
  await openEditor();
  await pressButton('Delete this medication');
  expect(screen.getByText(/stays in History/)).toBeOnTheScreen();

  await pressButton('Delete');
  await pressButton(/^History/);

  expect(listControlNames('button', /Warfarin/)).toEqual([
    '8:00 AM, Today, Warfarin, due 8:00 AM',
  ]);
});

test('a medication whose last day has passed is listed last, under "Finished"', async () => {
  const finished = buildMedication({ name: 'Aspirin', endDate: '2027-01-07' });

  await renderList([finished, WARFARIN]);

  const texts = screen.getAllByText(/^(Aspirin|Warfarin|Finished)/);
  expect(texts.map(text => text.props.children.split(',')[0])).toEqual([
    'Warfarin',
    'Finished',
    'Aspirin',
  ]);
});

test('"Instead" keeps the days and starts tomorrow, also after a change of frequency', async () => {
  const weekly = buildMedication({ frequency: 'weekly', weekdays: [1, 5] });
  const { readTables } = await renderList([weekly]);
  await pressButton(/^Metformin/);
  await pressButton('Add a different dose');

  for (const name of ['Instead of 500 mg', 'As needed', 'Certain days']) {
    await pressControl('radio', name);
  }
  await pressButton('Save');

  expect((await readTables()).medications).toMatchObject([
    { endDate: '2027-01-08' },
    { weekdays: [1, 5], times: ['08:00'], startDate: '2027-01-09' },
  ]);
});

test('"As well" drops the first day that "Instead" filled in', async () => {
  const { readTables } = await openEditor();
  await pressButton('Add a different dose');
  await pressControl('radio', /^Instead/);

  await pressControl('radio', /^As well/);
  await pressButton('Save');
  await pressButton('Save anyway');

  expect((await readTables()).medications[1].startDate).toBeNull();
});

test('a tick follows a time that is changed in a replacement from today', async () => {
  const { readTables } = await openEditor();
  await pressButton('Add a different dose');
  await pressControl('radio', /^Instead/);
  await pressButton(/first day.*January\s9/i);
  await pressControl('radio', /January\s8/);
  await pressButton(/^Use /);

  await pressButton('Change 8:00 AM');
  await pressButton('Hour later');
  await pressButton(/^Use /);
  await pressButton('Save');

  expect((await readTables()).doseTicks).toMatchObject([{ doseTime: '09:00' }]);
});

test('clearing the days and times asks first', async () => {
  await openEditor();

  await pressButton('Clear the days and times');
  await pressButton('Keep them');

  expect(listControlNames('button', /^Change/)).toHaveLength(2);
});
