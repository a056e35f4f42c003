// Plays a game's rules through the shell's reducer, without a screen.
import { getOutcome } from '../src/games/shell/getOutcome';
import {
  createPlayState,
  getTimeoutMs,
  reducePlayState,
} from '../src/games/shell/playState';

const TAP_DURATION_MS = 2000;

/**
 * Returns the game's outcome with its `history`. `listInputs(turn)` gives a
 * turn's taps. `durationSec` runs from the first turn to the result card.
 */
export const playRules = (rules, setup, listInputs) => {
  const turns = rules.createTurns(setup);
  let timeMs = 0;
  let state = createPlayState({ rules, turns, timeMs });

  const dispatch = (action, delayMs = TAP_DURATION_MS) => {
    timeMs += delayMs;
    state = reducePlayState(state, { ...action, timeMs });
  };

  const answerTurn = () => {
    const inputs = listInputs(state.turn);
    inputs.forEach(input => dispatch({ type: 'input', input }));
    if (state.phase === 'answering' && rules.submitButton) {
      dispatch({ type: 'submit' });
    }
    if (state.phase === 'answering') {
      throw new Error(`The turn did not end after inputs=[${inputs}]`);
    }
  };

  while (!state.isFinished) {
    const timeoutMs = getTimeoutMs(state);
    if (state.phase === 'answering') {
      answerTurn();
    } else if (timeoutMs === null) {
      dispatch({ type: 'next' });
    } else {
      dispatch({ type: 'timeout' }, timeoutMs);
    }
  }
  const { history } = state;
  return { ...getOutcome(state), history, durationSec: timeMs / 1000 };
};
