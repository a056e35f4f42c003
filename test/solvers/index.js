import { SPAN_NOUNS_BY_GAME_ID } from '../../src/constants/games';

/** Returns `listCorrectInputs(turn)`: the taps of a player who makes no mistake. */
export const loadSolver = gameId =>
  gameId in SPAN_NOUNS_BY_GAME_ID
    ? turn => turn.items
    : require(`./${gameId}`).listCorrectInputs;
