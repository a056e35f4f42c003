import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { buildGameResult } from '../../../dev/scenarios/records';
import { pressButton } from '../../../test/actions';
import { renderScreen } from '../../../test/renderScreen';
import DomainProgress from './DomainProgress';

const renderDomain = (domainId, resultFields = []) =>
  renderScreen(() => <DomainProgress route={{ params: { domainId } }} />, {
    records: { gameResults: resultFields.map(buildGameResult) },
  });

const RESULTS_ON_TWO_DAYS = [
  { playedDate: '2026-12-24', accuracy: 0.6 },
  { playedDate: '2027-01-08', accuracy: 0.8 },
  { playedDate: '2027-01-08', accuracy: 1 },
];

test('shows the score of the domain', async () => {
  await renderDomain('memory', RESULTS_ON_TWO_DAYS);

  expect(screen.getByText('80')).toBeOnTheScreen();
});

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
  expect(screen.getByText(/Play a game below/)).toBeOnTheScreen();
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
