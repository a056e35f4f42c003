import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useReducer,
} from 'react';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { getOutcome } from './getOutcome';
import PauseScreen from './PauseScreen';
import {
  canShowAgain,
  createPlayState,
  isGameComplete,
  reducePlayState,
} from './playState';
import TurnScreen from './TurnScreen';

/**
 * Plays `turns`. It calls `onComplete(outcome)` on the last answer, so that
 * stopping after it loses nothing, and `onFinish` after that answer's feedback.
 */
const GamePlay = ({ game, turns, subtitle, onComplete, onFinish, onStop }) => {
  const [state, dispatch] = useReducer(reducePlayState, game, rules =>
    createPlayState({ rules, turns, timeMs: performance.now() }),
  );
  const isComplete = isGameComplete(state);
  // The last answer's feedback appears before its save begins.
  const isSaveDue = useDeferredValue(isComplete) || state.isFinished;

  const handleAction = useCallback(
    (type, input) => dispatch({ type, input, timeMs: performance.now() }),
    [],
  );
  const handlePause = useCallback(() => handleAction('pause'), [handleAction]);
  const handleComplete = useEffectEvent(() => onComplete?.(getOutcome(state)));
  const handleFinish = useEffectEvent(onFinish);

  useBackInterceptor(() => handleAction(state.isPaused ? 'resume' : 'pause'));
  useAppStateListener('background', handlePause);
  // iOS reports an incoming call or the app switcher as 'inactive'.
  useAppStateListener('inactive', handlePause);

  useEffect(() => {
    if (isSaveDue) {
      handleComplete();
    }
  }, [isSaveDue]);

  useEffect(() => {
    if (state.isFinished) {
      handleFinish();
    }
  }, [state.isFinished]);

  if (state.isPaused) {
    return (
      <PauseScreen
        game={game}
        canShowAgain={canShowAgain(state)}
        onContinue={() => handleAction('resume')}
        onShowAgain={() => handleAction('showAgain')}
        onStop={isComplete ? onFinish : onStop}
      />
    );
  }
  return (
    <TurnScreen
      game={game}
      state={state}
      subtitle={subtitle}
      onAction={handleAction}
      onPause={handlePause}
    />
  );
};

export default GamePlay;
