/**
 * Each game's name, color and cover by id, in the order of the Games screen.
 * Reading these loads no rules, board or content.
 */
export const GAMES = {
  memoryMatch: require('./memoryMatch').default,
  wordRecall: require('./wordRecall').default,
  numberSequence: require('./numberSequence').default,
  patternRecognition: require('./patternRecognition').default,
  colorSequence: require('./colorSequence').default,
  categorySort: require('./categorySort').default,
  facesAndNames: require('./facesAndNames').default,
  objectRecall: require('./objectRecall').default,
};

/** Returns the whole game. `docs/adding-a-game.md` describes its fields. */
export const loadGame = gameId => ({
  id: gameId,
  ...GAMES[gameId],
  ...GAMES[gameId].loadDefinition(),
});
