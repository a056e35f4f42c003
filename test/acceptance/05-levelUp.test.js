import { screen } from '@testing-library/react-native';
import { pressButton } from '../actions';
import { finishGame, playGame, startGame } from '../players';
import { renderApp } from '../renderApp';
import { shortenGames } from '../shortenGames';

shortenGames(['memoryMatch']);

const getCards = () => screen.getAllByLabelText(/^Card \d+,/);

describe('Level up', () => {
  test('three perfect games of Memory Match lead silently to 4 pairs', async () => {
    const { device } = await renderApp({
      settings: { voiceGuidance: true },
      device: { isScreenReaderEnabled: true },
    });
    await playGame('Memory Match');
    await playGame('Memory Match');
    await startGame('Memory Match');
    expect(getCards()).toHaveLength(6);

    await finishGame('Memory Match');
    expect(screen.queryByText(/level/i)).not.toBeOnTheScreen();
    await pressButton('Next');
    await startGame('Memory Match');

    expect(getCards()).toHaveLength(8);
    expect(device.announcements.join(' ')).not.toMatch(/level/i);
  });
});
