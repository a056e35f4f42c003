// The state machine of one game. A game is a list of turns, and a round is one
// or more of them. A turn passes through the phases 'ready' and 'showing', if
// the game has a showing phase, then 'answering' and 'feedback'.
import { sumScores } from '../../domain/scoring';

const startTurn = (state, turnIndex) => ({
  ...state,
  turnIndex,
  turn: state.turns[turnIndex],
  phase: state.game.getShowingPlan ? 'ready' : 'answering',
  answer: state.game.emptyAnswer,
});

export const createPlayState = (game, turns) =>
  startTurn(
    { game, turns, scores: [], stepIndex: 0, isBlank: false, isPaused: false },
    0,
  );

export const startShowing = state => ({
  ...state,
  phase: 'showing',
  stepIndex: 0,
  isBlank: false,
});

export const showNextStep = state => {
  const { stepCount } = state.game.getShowingPlan(state.turn);
  return state.stepIndex + 1 < stepCount
    ? { ...state, stepIndex: state.stepIndex + 1, isBlank: false }
    : { ...state, phase: 'answering' };
};

/** Like `showNextStep`, with a blank first if the game has one between steps. */
export const advanceTimedShowing = state => {
  if (state.phase !== 'showing') {
    return state;
  }
  const { blankDurationMs } = state.game.getShowingPlan(state.turn);
  return blankDurationMs && !state.isBlank
    ? { ...state, isBlank: true }
    : showNextStep(state);
};

export const submitAnswer = state => {
  if (state.phase !== 'answering') {
    return state;
  }
  const score = state.game.scoreTurn(state.turn, state.answer);
  return { ...state, phase: 'feedback', scores: [...state.scores, score] };
};

/** Applies one tap on the board. A complete answer submits itself. */
export const applyInput = (state, input) => {
  if (state.phase !== 'answering') {
    return state;
  }
  const { game, turn } = state;
  const answer = game.applyInput(turn, state.answer, input);
  const nextState = { ...state, answer };
  return game.isAnswerComplete?.(turn, answer)
    ? submitAnswer(nextState)
    : nextState;
};

export const isGameComplete = state =>
  state.scores.length === state.turns.length;

export const startNextTurn = state => {
  if (state.phase !== 'feedback') {
    return state;
  }
  if (isGameComplete(state)) {
    return { ...state, phase: 'finished' };
  }
  const { game, turnIndex, scores } = state;
  const turns =
    game.rescheduleTurns?.(state.turns, turnIndex, scores[turnIndex]) ??
    state.turns;
  return startTurn({ ...state, turns }, turnIndex + 1);
};

/** An interrupted showing phase starts over. */
export const pausePlay = state => ({
  ...state,
  isPaused: true,
  phase: state.phase === 'showing' ? 'ready' : state.phase,
});

export const resumePlay = state => ({ ...state, isPaused: false });

export const getRoundPosition = ({ turn, turns }) => {
  const count = turns.at(-1).roundIndex + 1;
  return {
    label: `Round ${turn.roundIndex + 1} of ${count}`,
    index: turn.roundIndex,
    count,
  };
};

export const getOutcome = ({ game, turns, scores }) => ({
  score: sumScores(scores),
  recallOutcomes: game.listRecallOutcomes?.(turns, scores) ?? [],
});
