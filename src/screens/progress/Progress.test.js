import { screen } from '@testing-library/react-native';
import { buildGameHistory } from '../../../dev/scenarios/areas/games';
import {
  buildGameResult,
  getRelativeDate,
} from '../../../dev/scenarios/records';
import { pressButton, resumeAppAt } from '../../../test/actions';
import { renderScreen } from '../../../test/renderScreen';
import Progress from './Progress';

const renderProgress = records => renderScreen(Progress, { records });

const buildDailySessions = dayOffsets =>
  buildGameHistory(dayOffsets.map(getRelativeDate), 5);

test('marks all six domains as unplayed before the first game', async () => {
  await renderProgress();

  expect(
    screen.getAllByRole('button', { name: /, Not played yet$/ }),
  ).toHaveLength(6);
});

test('leads to the games before the first game', async () => {
  await renderProgress();

  await pressButton('Choose a game');

  expect(screen.getByRole('heading', { name: 'Games' })).toBeOnTheScreen();
});

test("a domain's score opens its chart", async () => {
  await renderProgress({ gameResults: [buildGameResult({ accuracy: 0.8 })] });

  await pressButton('Memory, 80 out of 100');

  expect(screen.getByRole('heading', { name: 'Memory' })).toBeOnTheScreen();
});

test('shows the sessions count', async () => {
  await renderProgress(buildDailySessions([-9, -1, 0]));

  expect(screen.getByText('3 sessions')).toBeOnTheScreen();
});

test('drops the oldest day when the date changes', async () => {
  await renderProgress(buildDailySessions([-29, 0]));

  await resumeAppAt('2027-01-09T00:02');

  expect(screen.getByText(/^You played on 1 of/)).toBeOnTheScreen();
});

test('loads on "Try again" after a failed read', async () => {
  const { device } = await renderProgress();
  device.failingCalls = ['database.read'];
  await resumeAppAt('2027-01-09T09:00');
  device.failingCalls = [];

  await pressButton('Try again');

  expect(screen.getByText('0 sessions')).toBeOnTheScreen();
});
