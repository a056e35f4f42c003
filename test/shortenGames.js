import { GAMES } from '../src/games/registry';

/** Ends each of `gameIds` after its first turn, for tests of what follows a game. */
export const shortenGames = gameIds =>
  gameIds.forEach(gameId => {
    const definition = GAMES[gameId].loadDefinition();
    const { createTurns } = definition;
    beforeEach(() => {
      jest
        .spyOn(definition, 'createTurns')
        .mockImplementation(setup => createTurns(setup).slice(0, 1));
    });
  });
