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

test('shows the longest span of a game', async () => {
  await openDomain('Attention', [{ gameId: 'numberSequence', longestSpan: 6 }]);

  expect(screen.getByText('Longest sequence: 6 numbers.')).toBeOnTheScreen();
});

test('opens the tool that unlocks a locked game', async () => {
  await openDomain('Association');

  await pressButton('Faces & Names, Add 3 people to unlock');

  expect(screen.getByRole('heading', { name: 'People' })).toBeOnTheScreen();
});
