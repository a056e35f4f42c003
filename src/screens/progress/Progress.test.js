import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { buildGameHistory } from '../../../dev/scenarios/areas/games';
import {
  buildGameResult,
  getRelativeDate,
} from '../../../dev/scenarios/records';
import { pressButton, resumeAppAt } from '../../../test/actions';
import { renderScreen } from '../../../test/renderScreen';
import DomainProgress from './DomainProgress';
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

  expect(screen.getByText(/^out of 100, last/)).toBeOnTheScreen();
  expect(screen.getByText('80')).toBeOnTheScreen();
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

describe("a domain's screen", () => {
  const renderDomain = (domainId, resultFields = []) =>
    renderScreen(() => <DomainProgress route={{ params: { domainId } }} />, {
      records: { gameResults: resultFields.map(buildGameResult) },
    });

  const RESULTS_ON_TWO_DAYS = [
    { playedDate: '2026-12-24', accuracy: 0.6 },
    { playedDate: '2027-01-08', accuracy: 0.8 },
    { playedDate: '2027-01-08', accuracy: 1 },
  ];

  test('gives the chart a text equivalent', async () => {
    await renderDomain('memory', RESULTS_ON_TWO_DAYS);

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Chart of your score on each day you played. 60 on December 24. 90 on January 8.',
    );
  });

  test('draws a point for each played day and none for other days', async () => {
    await renderDomain('memory', RESULTS_ON_TWO_DAYS);

    fireEvent(screen.getByRole('img'), 'layout', {
      nativeEvent: { layout: { width: 320 } },
    });

    expect(screen.getByRole('img').findAllByType(Circle)).toHaveLength(2);
  });

  test('replaces the chart with the next step before the first game', async () => {
    await renderDomain('memory');

    expect(screen.queryByRole('img')).toBeNull();
    expect(screen.getByText(/Choose a game below/)).toBeOnTheScreen();
  });

  test('shows the longest span of a game', async () => {
    await renderDomain('attention', [
      { gameId: 'numberSequence', longestSpan: 6 },
    ]);

    expect(screen.getByText('Longest sequence: 6 numbers.')).toBeOnTheScreen();
  });

  test('opens the tool that unlocks a locked game', async () => {
    await renderDomain('association');

    await pressButton('Faces & Names, Add 3 people to unlock');

    expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
  });
});
