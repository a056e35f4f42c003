import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useAppStateListener } from '../../hooks/useAppStateListener';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import PauseScreen from './PauseScreen';
import {
  createPlayState,
  getOutcome,
  isGameComplete,
  pausePlay,
  resumePlay,
} from './playState';
import TurnScreen from './TurnScreen';
import { useActiveDuration } from './useActiveDuration';

/**
 * Plays `turns`. It calls `onComplete(outcome)` on the last answer, so that
 * stopping after it loses nothing, and `onFinish` after that answer's feedback.
 */
const GamePlay = ({ game, turns, position, onComplete, onFinish, onStop }) => {
  const [state, setState] = useState(() => createPlayState(game, turns));
  const isComplete = isGameComplete(state);
  const isFinished = state.phase === 'finished';
  const getDurationSec = useActiveDuration(!state.isPaused && !isComplete);
  const handlePause = useCallback(() => setState(pausePlay), []);
  const handleComplete = useEffectEvent(() =>
    onComplete?.({ ...getOutcome(state), durationSec: getDurationSec() }),
  );

  useBackInterceptor(handlePause);
  useAppStateListener('background', handlePause);
  // iOS reports an incoming call or the app switcher as 'inactive'.
  useAppStateListener('inactive', handlePause);

  useEffect(() => {
    if (isComplete) {
      handleComplete();
    }
  }, [isComplete]);

  useEffect(() => {
    if (isFinished) {
      onFinish();
    }
  }, [isFinished, onFinish]);

  if (isFinished) {
    return null;
  }
  if (state.isPaused) {
    return (
      <PauseScreen
        game={game}
        onContinue={() => setState(resumePlay)}
        onStop={isComplete ? onFinish : onStop}
      />
    );
  }
  return (
    <TurnScreen
      key={state.turnIndex}
      state={state}
      setState={setState}
      position={position}
      onPause={handlePause}
    />
  );
};

export default GamePlay;
