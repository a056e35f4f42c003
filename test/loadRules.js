/** Returns a game's rules without its board, so that Node can load them too. */
export const loadRules = gameId =>
  require(`../src/games/${gameId}/rules`).default;
