import { screen } from '@testing-library/react-native';
import {
  buildMedication,
  buildRoutineItem,
} from '../../../dev/scenarios/records';
import {
  listControlNames,
  openTab,
  openTool,
  pressButton,
  pressControl,
} from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

const METFORMIN = buildMedication({
  dose: '',
  times: ['08:00', '18:00'],
  showOnToday: true,
});

const renderWithDoses = records =>
  renderApp({ records: { medications: [METFORMIN], ...records } });

test('lists the daily doses in time order', async () => {
  const aspirin = buildMedication({
    name: 'Aspirin',
    dose: '',
    times: ['12:00'],
    showOnToday: true,
  });

  await renderWithDoses({ medications: [METFORMIN, aspirin] });

  expect(listControlNames('checkbox')).toEqual([
    '8:00 AM, Metformin',
    '12:00 PM, Aspirin',
    '6:00 PM, Metformin',
  ]);
});

test('omits a medication that is not taken every day', async () => {
  await renderWithDoses({
    medications: [buildMedication({ showOnToday: false })],
  });

  expect(screen.queryByText("Today's medications")).not.toBeOnTheScreen();
});

test('a ticked 8:00 AM dose stays ticked after its time changes to 9:00 AM', async () => {
  await renderWithDoses();
  await pressControl('checkbox', /^8:00 AM/);

  await openTool('Health');
  await pressButton(/^Metformin/);
  await pressButton('Change 8:00 AM');
  await pressButton('Hour later');
  await pressButton('Use this time');
  await pressButton('Save');
  await openTab('Today');

  expect(listControlNames('checkbox')).toEqual([
    '9:00 AM, Metformin, Done at 9:41 AM',
    '6:00 PM, Metformin',
  ]);
});

test.each([
  ['Not yet', false],
  ['Yes, I took it', true],
])(
  'ticking over four hours early asks first, and "%s" leaves checked=%s',
  async (answer, checked) => {
    await renderWithDoses();

    await pressControl('checkbox', /^6:00 PM/);
    await pressButton(answer);

    expect(
      screen.getByRole('checkbox', { name: /^6:00 PM/, checked }),
    ).toBeOnTheScreen();
  },
);

test('unticking a dose asks first', async () => {
  await renderWithDoses();
  await pressControl('checkbox', /^8:00 AM/);

  await pressControl('checkbox', /^8:00 AM/);

  expect(
    screen.getByRole('heading', { name: 'Remove the check mark?' }),
  ).toBeOnTheScreen();
});

test('stops suggesting the medication routine item', async () => {
  await renderWithDoses();

  expect(listControlNames('button', /^Add Take/)).toEqual([
    'Add Take a short walk',
  ]);
});

describe('a medication item in the routine', () => {
  const routineItems = [
    buildRoutineItem({ label: 'Pills', category: 'medication' }),
  ];

  test('can be removed', async () => {
    await renderWithDoses({ routineItems });

    await pressButton('Remove it');

    expect(listControlNames('checkbox')).not.toContain('Pills');
  });

  test('is not questioned again once it is kept', async () => {
    const { relaunchApp } = await renderWithDoses({ routineItems });

    await pressButton('Keep it');
    await relaunchApp();

    expect(listControlNames('checkbox')).toContain('Pills');
    expect(
      screen.queryByRole('button', { name: 'Remove it' }),
    ).not.toBeOnTheScreen();
  });
});
