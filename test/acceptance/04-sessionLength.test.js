import { screen } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { playSessionGame } from '../players';
import { renderApp } from '../renderApp';
import { shortenGames } from '../shortenGames';

shortenGames(['memoryMatch', 'colorSequence', 'categorySort']);

describe('Session length', () => {
  test('a 7-minute session runs three games and starts a streak', async () => {
    await renderApp();
    await pressButton('Start daily session');

    for (const gameNumber of [1, 2, 3]) {
      expect(screen.getByText(`Game ${gameNumber} of 3`)).toBeOnTheScreen();
      await playSessionGame();
      await pressButton('Next');
    }
    await pressButton('Back to Today');

    expect(screen.getByText('1 day')).toBeOnTheScreen();
  });
});
