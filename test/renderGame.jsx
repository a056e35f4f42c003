import GameRow from '../src/components/GameRow';
import { ROUTES } from '../src/constants/routes';
import { GAMES } from '../src/games/registry';
import { TAB_SCREEN_LOADERS } from '../src/stacks/screenLoaders';
import { pressButton } from './actions';
import { renderApp } from './renderApp';

/**
 * Launches the app and opens a game's instructions. A button with the game's name
 * replaces Today, because every query also visits the screens under the game.
 */
export const renderGame = async (gameId, options) => {
  jest
    .spyOn(TAB_SCREEN_LOADERS, ROUTES.TODAY)
    .mockReturnValue(() => <GameRow gameId={gameId} />);
  const context = await renderApp(options);
  await pressButton(GAMES[gameId].name);
  return context;
};
