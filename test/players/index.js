// Players with perfect memory. The file named after a game id exports
// `answerTurn(records)`, which answers the current turn up to its feedback.
import { screen } from '@testing-library/react-native';
import { GAMES } from '../../src/games/registry';
import { openTab, pressButton } from '../actions';
import { advancePhase } from './prompt';

export { advancePhase };

/** `records` are the saved records by table, for the personal games. */
export const answerTurn = (gameName, records) => {
  const gameId = Object.keys(GAMES).find(id => GAMES[id].name === gameName);
  return require(`./${gameId}`).answerTurn(records);
};

export const openGame = async gameName => {
  await openTab('Games');
  await pressButton(new RegExp(`^${gameName},`));
};

export const startGame = async gameName => {
  await openGame(gameName);
  await pressButton('Start');
};

/** Plays the remaining turns, up to the result card. */
export const finishGame = async (gameName, records) => {
  while (screen.queryByLabelText('Pause')) {
    await answerTurn(gameName, records);
    await advancePhase();
  }
};

/** Plays a game from the Games screen and returns to that screen. */
export const playGame = async gameName => {
  await startGame(gameName);
  await finishGame(gameName);
  await pressButton('Next');
};

/** Plays the session's game from its instructions to its result, and resolves its name. */
export const playSessionGame = async () => {
  const gameName = screen.getByRole('heading').props.children;
  await pressButton('Start');
  await finishGame(gameName);
  return gameName;
};
