import { screen } from '@testing-library/react-native';
import { buildGameResult, getRelativeDate } from '../../dev/scenarios/records';
import { openTab, resumeAppAt } from '../actions';
import { playGame } from '../players';
import { renderApp } from '../renderApp';
import { shortenGames } from '../shortenGames';

shortenGames(['wordRecall']);

describe('Streak reset', () => {
  test('a game two days after a streak of 4 starts at 1, with no warning', async () => {
    const gameResults = [-3, -2, -1, 0].map(dayOffset =>
      buildGameResult({ playedDate: getRelativeDate(dayOffset) }),
    );
    await renderApp({ records: { gameResults } });
    expect(screen.getByText('4 days in a row')).toBeOnTheScreen();

    await resumeAppAt('2027-01-10T09:41');
    await playGame('Word Recall');
    await openTab('Today');

    expect(screen.getByText('1 day')).toBeOnTheScreen();
    expect(screen.queryByText(/miss|lost|broke|reset/i)).not.toBeOnTheScreen();
  });
});
