// The state machine of one game, which is a list of turns. A turn passes through
// the phases 'leadIn' and 'showing', if the game shows items first, then
// 'answering' and 'feedback'. A study turn has only the phase 'study'.

const LEAD_IN_DURATION_MS = 2000;

const getFirstPhase = ({ rules, turn }) => {
  if (turn.isStudy) {
    return 'study';
  }
  return rules.getShowingPlan ? 'leadIn' : 'answering';
};

const resetTurn = state => ({
  ...state,
  phase: getFirstPhase(state),
  stepIndex: 0,
  isBlank: false,
  answer: state.rules.emptyAnswer,
  marks: null,
  hint: null,
});

const startNextTurn = state => {
  const [turn, ...remainingTurns] = state.remainingTurns;
  const turnIndex = state.turnIndex + 1;
  return turn
    ? resetTurn({ ...state, turn, turnIndex, remainingTurns })
    : { ...state, isFinished: true };
};

export const createPlayState = ({ rules, turns, timeMs }) =>
  startNextTurn({
    rules,
    remainingTurns: turns,
    turnIndex: -1,
    history: [],
    isPaused: false,
    isFinished: false,
    activeDurationMs: 0,
    updateTimeMs: timeMs,
  });

/** The last answer completes a game. It is finished after that answer's feedback. */
export const isGameComplete = state =>
  state.phase === 'feedback' && state.remainingTurns.length === 0;

export const canShowAgain = state =>
  state.phase === 'answering' && getFirstPhase(state) === 'leadIn';

const showNextStep = state => {
  const stepIndex = state.stepIndex + 1;
  return stepIndex < state.rules.getShowingPlan(state.turn).stepCount
    ? { ...state, stepIndex, isBlank: false }
    : { ...state, phase: 'answering' };
};

const advancePhase = state => {
  switch (state.phase) {
    case 'leadIn':
      return { ...state, phase: 'showing' };
    case 'showing':
      return showNextStep(state);
    case 'answering':
      return state;
    default:
      return startNextTurn(state);
  }
};

const handleTimeout = state => {
  const needsBlank =
    state.phase === 'showing' &&
    !state.isBlank &&
    state.rules.getShowingPlan(state.turn).blankDurationMs > 0;
  return needsBlank ? { ...state, isBlank: true } : advancePhase(state);
};

const markAnswer = state => {
  const { rules, turn, answer } = state;
  const marks = rules.markTurn(turn, answer);
  const history = [...state.history, { turn, answer, marks }];
  const remainingTurns =
    rules.rescheduleTurns?.(state.remainingTurns, history) ??
    state.remainingTurns;
  const phase = 'feedback';
  return { ...state, phase, hint: null, marks, history, remainingTurns };
};

const submitAnswer = state => {
  if (state.phase !== 'answering') {
    return state;
  }
  const hint = state.rules.findSubmitHint?.(state.turn, state.answer);
  return hint ? { ...state, hint } : markAnswer(state);
};

const applyInput = (state, input) => {
  if (state.phase !== 'answering') {
    return state;
  }
  const { rules, turn } = state;
  const hint = rules.findInputHint?.(turn, state.answer, input);
  if (hint) {
    return { ...state, hint };
  }
  const answer = rules.applyInput(turn, state.answer, input);
  const nextState = { ...state, answer, hint: null };
  return rules.isAnswerComplete?.(turn, answer)
    ? markAnswer(nextState)
    : nextState;
};

const pausePlay = state => ({
  ...(state.phase === 'showing' ? resetTurn(state) : state),
  isPaused: true,
});

const resumePlay = state => ({ ...state, isPaused: false });

const ACTIVE_TRANSITIONS = {
  next: advancePhase,
  timeout: handleTimeout,
  input: applyInput,
  submit: submitAnswer,
  pause: pausePlay,
};

const PAUSED_TRANSITIONS = {
  resume: resumePlay,
  showAgain: state =>
    canShowAgain(state) ? resumePlay(resetTurn(state)) : state,
};

/** `timeMs` is a monotonic time. An action that does not apply changes nothing. */
export const reducePlayState = (state, { type, input, timeMs }) => {
  const transitions = state.isPaused ? PAUSED_TRANSITIONS : ACTIVE_TRANSITIONS;
  const nextState = transitions[type]?.(state, input) ?? state;
  if (nextState === state) {
    return state;
  }
  const isActive = !state.isPaused && !isGameComplete(state);
  const elapsedMs = isActive ? timeMs - state.updateTimeMs : 0;
  return {
    ...nextState,
    activeDurationMs: state.activeDurationMs + elapsedMs,
    updateTimeMs: timeMs,
  };
};

/** Returns the delay before the 'timeout' action, or `null` in an untimed phase. */
export const getTimeoutMs = ({ rules, turn, phase, isBlank, history }) => {
  switch (phase) {
    case 'leadIn':
      return LEAD_IN_DURATION_MS;
    case 'showing': {
      const { stepDurationMs, blankDurationMs } = rules.getShowingPlan(turn);
      return isBlank ? blankDurationMs : stepDurationMs;
    }
    case 'feedback':
      return rules.getFeedbackDurationMs?.(history.at(-1)) ?? null;
    default:
      return null;
  }
};

export const getRoundCount = ({ turn, remainingTurns }) =>
  (remainingTurns.at(-1) ?? turn).roundIndex + 1;
