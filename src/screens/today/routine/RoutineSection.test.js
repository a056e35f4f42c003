import { screen } from '@testing-library/react-native';
import {
  buildRoutineItem,
  buildRoutineTick,
} from '../../../../dev/scenarios/records';
import {
  advanceTime,
  listControlNames,
  pressButton,
  pressElement,
} from '../../../../test/actions';
import { renderScreen } from '../../../../test/renderScreen';
import { useCurrentDate } from '../../../context/ClockContext';
import { useQuery } from '../../../hooks/useQuery';
import { loadRoutine } from '../../../queries/routine';
import RoutineSection from './RoutineSection';

const RoutineScreen = () => {
  const { data } = useQuery(loadRoutine, { currentDate: useCurrentDate() });
  return data && <RoutineSection routine={data} />;
};

const renderRoutine = records => renderScreen(RoutineScreen, { records });

const getCheckbox = () => screen.getByRole('checkbox');

/** Presses the buttons `names` 400 ms apart while each native call takes 300 ms. */
const pressOnSlowDevice = async (device, names) => {
  device.callDelayMs = 300;
  for (const name of names) {
    await pressButton(name);
    await advanceTime(400);
  }
  device.callDelayMs = 0;
  await advanceTime(300);
};

describe('a tick', () => {
  const renderWithItem = () =>
    renderRoutine({ routineItems: [buildRoutineItem()] });

  test('shows with its time before it is stored', async () => {
    const { device } = await renderWithItem();
    device.pendingCalls = ['database.write'];

    await pressElement(getCheckbox());

    expect(getCheckbox()).toBeChecked();
    expect(screen.getByText('Done at 9:41 AM')).toBeOnTheScreen();
  });

  test('reverts with a message if the write fails', async () => {
    const { device } = await renderWithItem();
    device.failingCalls = ['database.write'];

    await pressElement(getCheckbox());

    expect(getCheckbox()).not.toBeChecked();
    expect(
      screen.getByText("Couldn't save that. Please try again."),
    ).toBeOnTheScreen();
  });

  test('of a medication is removed by a confirmation that spans midnight', async () => {
    jest.setSystemTime(new Date('2027-01-08T23:59'));
    const item = buildRoutineItem({ label: 'Pills', category: 'medication' });
    await renderRoutine({
      routineItems: [item],
      routineTicks: [buildRoutineTick({ itemId: item.id })],
    });
    await pressElement(getCheckbox());
    await advanceTime(60_000);

    await pressButton('Remove');

    // A remaining tick would add "Done yesterday at 8:05 AM".
    expect(listControlNames('checkbox')).toEqual(['Pills']);
  });
});

test('five suggestions on a slow phone are all stored, in press order', async () => {
  const labels = [
    'Rest for a while',
    'Take a short walk',
    'Drink some water',
    'Take my medication',
    'Eat a good meal',
  ];
  const { device, readTables } = await renderRoutine();

  await pressOnSlowDevice(
    device,
    labels.map(label => `Add ${label}`),
  );

  expect((await readTables()).routineItems).toMatchObject(
    labels.map((label, order) => ({ label, order })),
  );
});

test('a suggestion inside "Add item" adds it and returns to Today', async () => {
  await renderRoutine({ routineItems: [buildRoutineItem()] });
  await pressButton('Add item');

  await pressButton('Add Rest for a while');

  expect(listControlNames('checkbox')).toEqual([
    'Take a short walk',
    'Rest for a while',
  ]);
});

test('"Move up" on two rows of a slow phone moves both', async () => {
  const routineItems = ['Walk', 'Stretch', 'Nap'].map(label =>
    buildRoutineItem({ label }),
  );
  const { device } = await renderRoutine({ routineItems });
  await pressButton('Edit routine');

  await pressOnSlowDevice(device, ['Move up, Stretch', 'Move up, Nap']);
  await pressButton('Back');

  expect(listControlNames('checkbox')).toEqual(['Stretch', 'Nap', 'Walk']);
});

test('an untick that was asked for during a slow tick applies once confirmed', async () => {
  const { device, readTables } = await renderRoutine({
    routineItems: [buildRoutineItem({ category: 'medication' })],
  });
  device.callDelayMs = 300;
  await pressElement(getCheckbox());
  await pressElement(getCheckbox());
  device.callDelayMs = 0;
  await advanceTime(300);

  await pressButton('Remove');

  expect((await readTables()).routineTicks).toEqual([]);
});

test('the editor takes no other change while it adds a suggestion', async () => {
  const { device } = await renderRoutine();
  await pressButton('Add item');
  device.pendingCalls = ['database.write'];

  await pressButton('Add Eat a good meal');

  expect(screen.getByRole('button', { name: 'Back' })).toBeDisabled();
});
