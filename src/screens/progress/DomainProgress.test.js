import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { buildGameResult } from '../../../dev/scenarios/records';
import { openTab, pressButton } from '../../../test/actions';
import { renderApp } from '../../../test/renderApp';

const openDomain = async (domainName, resultFields = []) => {
  await renderApp({
    records: { gameResults: resultFields.map(buildGameResult) },
  });
  await openTab('Progress');
  await pressButton(new RegExp(`^${domainName},`));
};

const RESULTS_ON_TWO_DAYS = [
  { playedDate: '2026-12-24', accuracy: 0.6 },
  { playedDate: '2027-01-08', accuracy: 0.8 },
  { playedDate: '2027-01-08', accuracy: 1 },
];

test('says what the domain means', async () => {
  await openDomain('Association');

  expect(screen.getByText(/like a face and a name/)).toBeOnTheScreen();
});

test('shows the score of the domain', async () => {
  await openDomain('Memory', RESULTS_ON_TWO_DAYS);

  expect(screen.getByText('80')).toBeOnTheScreen();
});

test('gives the chart a text equivalent', async () => {
  await openDomain('Memory', RESULTS_ON_TWO_DAYS);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Chart of your score on each day you played. 60 on December 24. 90 on January 8.',
  );
});

test('draws a point for each played day and none for other days', async () => {
  await openDomain('Memory', RESULTS_ON_TWO_DAYS);

  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });

  expect(screen.getByRole('img').findAllByType(Circle)).toHaveLength(2);
});

test('replaces the chart with the next step before the first game', async () => {
  await openDomain('Memory');

  expect(screen.queryByRole('img')).toBeNull();
  expect(screen.getByText(/Play a game below/)).toBeOnTheScreen();
});

test.each([
  ['Played 3 times', RESULTS_ON_TWO_DAYS],
  ['Played 1 time', [{ playedDate: '2026-12-10' }]],
  ['Not played in the last 30 days', [{ playedDate: '2026-12-09' }]],
  ['Not played yet', []],
])('describes a game as "%s"', async (expectedDetail, resultFields) => {
  await openDomain('Memory', resultFields);

  expect(
    screen.getByRole('button', { name: `Memory Match, ${expectedDetail}` }),
  ).toBeOnTheScreen();
});

test('opens a game of the domain', async () => {
  await openDomain('Executive function');

  await pressButton(/^Category Sort/);

  expect(
    screen.getByRole('heading', { name: 'Category Sort' }),
  ).toBeOnTheScreen();
});

test('opens the tool that unlocks a locked game', async () => {
  await openDomain('Association');

  await pressButton('Faces & Names, Add 3 people to unlock');

  expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
});
