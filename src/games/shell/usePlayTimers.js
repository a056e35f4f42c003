import { useCallback } from 'react';
import { useAppearance } from '../../context/AppearanceContext';
import { isAllCorrect } from '../../domain/scoring';
import { useDisplayTimeout } from '../../hooks/useDisplayTimeout';
import { advanceTimedShowing, startNextTurn } from './playState';

const getStepDuration = ({ game, turn, phase, isBlank }) => {
  if (phase !== 'showing') {
    return null;
  }
  const { stepDurationMs, blankDurationMs } = game.getShowingPlan(turn);
  return isBlank ? blankDurationMs : stepDurationMs;
};

const getFeedbackDuration = ({ game, phase, scores }) =>
  phase === 'feedback' && isAllCorrect(scores.at(-1))
    ? (game.correctFeedbackDurationMs ?? null)
    : null;

/**
 * Advances the timed phases and returns whether a timer is running. With a
 * screen reader nothing is timed.
 */
export const usePlayTimers = (state, setState) => {
  const { isScreenReaderEnabled } = useAppearance();
  const stepDurationMs = isScreenReaderEnabled ? null : getStepDuration(state);
  const feedbackDurationMs = isScreenReaderEnabled
    ? null
    : getFeedbackDuration(state);
  const handleStepTimeout = useCallback(
    () => setState(advanceTimedShowing),
    [setState],
  );
  const handleFeedbackTimeout = useCallback(
    () => setState(startNextTurn),
    [setState],
  );

  useDisplayTimeout(handleStepTimeout, stepDurationMs, state.stepIndex);
  useDisplayTimeout(handleFeedbackTimeout, feedbackDurationMs);

  return stepDurationMs !== null || feedbackDurationMs !== null;
};
