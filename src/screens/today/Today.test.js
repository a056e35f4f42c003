import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import {
  buildGameResult,
  buildRoutineItem,
  buildRoutineTick,
  buildSession,
} from '../../../dev/scenarios/records';
import {
  enterText,
  listControlNames,
  openTab,
  pressButton,
  pressControl,
  resumeAppAt,
} from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

test('a completed session changes the title and keeps the button', async () => {
  await renderApp({
    records: {
      sessions: [buildSession({ completedDate: '2027-01-08' })],
      gameResults: [buildGameResult()],
    },
  });

  expect(screen.getByText('Done for today')).toBeOnTheScreen();
  expect(listControlNames('button', /session/i)).toEqual([
    'Start daily session',
  ]);
});

test("a resumed app shows no earlier day's result while it reloads", async () => {
  const item = buildRoutineItem({ category: 'medication' });
  const { device } = await renderApp({
    records: {
      sessions: [buildSession({ completedDate: '2027-01-08' })],
      routineItems: [item],
      routineTicks: [buildRoutineTick({ itemId: item.id })],
    },
  });
  expect(screen.getAllByText(/^Done/)).toHaveLength(2);
  device.pendingCalls = ['database.read'];

  await resumeAppAt('2027-01-11T09:00');

  expect(screen.queryAllByText(/^Done/)).toHaveLength(0);
});

test('a day that began on another tab scrolls Today to the top on return', async () => {
  await renderApp({ settings: { simplified: true } });
  fireEvent.scroll(screen.getByText('Daily routine'), {
    nativeEvent: { contentOffset: { y: 500 } },
  });
  await openTab('Safety');
  await resumeAppAt('2027-01-09T09:00');
  // A hidden scroll view ignores this call.
  const { scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();

  await openTab('Today');

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

test('the plain day clock does not call 2 AM "Saturday night"', async () => {
  jest.setSystemTime(new Date('2027-01-09T02:10'));

  await renderApp({ settings: { highContrast: true } });

  expect(screen.getByRole('heading', { name: 'Saturday' })).toBeOnTheScreen();
  expect(screen.getByText("It's nighttime")).toBeOnTheScreen();
});

test('the simplified layout links to the three missing tabs', async () => {
  await renderApp({ settings: { simplified: true } });

  expect(
    listControlNames(
      'button',
      /^(Safety|Session|Start|Memory|Make|Progress|Settings)/,
    ),
  ).toEqual([
    'Start daily session',
    'Memory Tools',
    'Make it yours, 0 of 5 steps done',
    'Progress',
    'Settings',
  ]);
});

test('hiding the setup steps returns to Today without their card', async () => {
  await renderApp();
  await pressButton(/^Make it yours/);

  await pressButton('Hide these steps');
  await pressButton('Hide');

  expect(listControlNames('button', /^(Start|Make it yours)/)).toEqual([
    'Start daily session',
  ]);
});

test('the next launch has the length that was chosen on the welcome card', async () => {
  const { relaunchApp } = await renderApp({ settings: { onboarded: false } });
  await pressControl('radio', '5 minutes');
  await pressButton('Start');

  await relaunchApp();

  expect(screen.getByText('5-minute session')).toBeOnTheScreen();
});

test('"Saved" is gone on the next day', async () => {
  await renderApp();
  await pressButton('Add item');
  enterText('What to do each day', 'Feed the cat');
  await pressButton('Save');
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await resumeAppAt('2027-01-09T09:00');

  expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
});
