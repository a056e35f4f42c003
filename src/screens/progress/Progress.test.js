import { screen } from '@testing-library/react-native';
import { buildGameHistory } from '../../../dev/scenarios/areas/games';
import {
  buildGameResult,
  getRelativeDate,
} from '../../../dev/scenarios/records';
import { openTab, pressButton, setAppState } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';
import { SCORE_NOTE } from '../../constants/text';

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

test('does not report zero played days', async () => {
  await openProgress();

  expect(screen.queryByText(/^You played on/)).toBeNull();
});

test('leads to the games before the first game', async () => {
  await openProgress();

  await pressButton('Choose a game');

  expect(screen.getByRole('heading', { name: 'Games' })).toBeOnTheScreen();
});

test.each([
  [0.8, 'Memory, 80 out of 100'],
  [0, 'Memory, 0 out of 100'],
])('shows an accuracy of %d as "%s"', async (accuracy, name) => {
  await openProgress({ gameResults: [buildGameResult({ accuracy })] });

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('explains that games adjust to the user', async () => {
  await openProgress({ gameResults: [buildGameResult()] });

  expect(screen.getByText(SCORE_NOTE)).toBeOnTheScreen();
});

test('shows the sessions count', async () => {
  await openProgress(buildDailySessions([-9, -1, 0]));

  expect(screen.getByLabelText('3 sessions')).toBeOnTheScreen();
});

test('shows the streak', async () => {
  await openProgress(buildDailySessions([-9, -1, 0]));

  expect(screen.getByLabelText('2 days in a row')).toBeOnTheScreen();
});

test('keeps the played days after a broken streak', async () => {
  await openProgress(buildDailySessions([-9, -8, -7]));

  expect(screen.getByLabelText('0 days in a row')).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', {
      name: 'You played on 3 of the last 30 days',
    }),
  ).toBeOnTheScreen();
});

test('drops the oldest day when the date changes', async () => {
  await openProgress(buildDailySessions([-29, 0]));

  jest.setSystemTime(new Date('2027-01-09T00:02:00-05:00'));
  await setAppState('active');

  expect(screen.getByText(/^You played on 1 of/)).toBeOnTheScreen();
});

test('returns to Settings in the simplified layout', async () => {
  await renderApp({ settings: { simplified: true } });
  await pressButton('Settings');
  await pressButton('Progress');
  expect(screen.getByRole('heading', { name: 'Progress' })).toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('loads on "Try again" after a failed read', async () => {
  const { device } = await renderApp();
  device.failingCalls = ['database.read'];
  await openTab('Progress');
  device.failingCalls = [];

  await pressButton('Try again');

  expect(screen.getByLabelText('0 sessions')).toBeOnTheScreen();
});
