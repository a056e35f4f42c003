import { screen } from '@testing-library/react-native';
import { buildGameHistory } from '../../../dev/scenarios/areas/games';
import {
  buildGameResult,
  getRelativeDate,
} from '../../../dev/scenarios/records';
import { openTab, pressButton, setAppState } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

const openProgress = async records => {
  await renderApp({ records });
  await openTab('Progress');
};

const buildDailySessions = dayOffsets =>
  buildGameHistory(dayOffsets.map(getRelativeDate), 5);

test('marks all six domains as unplayed before the first game', async () => {
  await openProgress();

  expect(
    screen.getAllByRole('button', { name: /, Not played yet$/ }),
  ).toHaveLength(6);
});

test('leads to the games before the first game', async () => {
  await openProgress();

  await pressButton('Choose a game');

  expect(screen.getByRole('heading', { name: 'Games' })).toBeOnTheScreen();
});

test('shows the score of a played domain', async () => {
  await openProgress({ gameResults: [buildGameResult({ accuracy: 0.8 })] });

  expect(
    screen.getByRole('button', { name: 'Memory, 80 out of 100' }),
  ).toBeOnTheScreen();
});

test('shows the sessions count', async () => {
  await openProgress(buildDailySessions([-9, -1, 0]));

  expect(screen.getByText('3 sessions')).toBeOnTheScreen();
});

test('drops the oldest day when the date changes', async () => {
  await openProgress(buildDailySessions([-29, 0]));

  jest.setSystemTime(new Date('2027-01-09T00:02:00-05:00'));
  await setAppState('active');

  expect(screen.getByText(/^You played on 1 of/)).toBeOnTheScreen();
});

test('loads on "Try again" after a failed read', async () => {
  const { device } = await renderApp();
  device.failingCalls = ['database.read'];
  await openTab('Progress');
  device.failingCalls = [];

  await pressButton('Try again');

  expect(screen.getByText('0 sessions')).toBeOnTheScreen();
});
