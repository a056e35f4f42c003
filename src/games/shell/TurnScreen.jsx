import { useCallback, useDeferredValue, useEffect, useRef } from 'react';
import Screen from '../../components/Screen';
import { useAppearance } from '../../context/AppearanceContext';
import { useDisplayTimeout } from '../../hooks/useDisplayTimeout';
import GameHeader from './GameHeader';
import { getRoundCount, getTimeoutMs } from './playState';
import TurnButton from './TurnButton';
import TurnPrompt from './TurnPrompt';

/** Draws the play `state`. Without a `subtitle`, the header counts the rounds. */
const TurnScreen = ({ game, state, subtitle, onAction, onPause }) => {
  const { turn, turnIndex, phase, stepIndex, isBlank, answer, marks } = state;
  const { isScreenReaderEnabled } = useAppearance();
  const screenRef = useRef(null);
  const timeoutMs = isScreenReaderEnabled ? null : getTimeoutMs(state);
  const roundCount = getRoundCount(state);
  const isAnswering = phase === 'answering';
  // Disabling renders every piece and shows nothing, so it follows the feedback.
  const wasAnswering = useDeferredValue(isAnswering);

  const handleInput = useCallback(
    input => onAction('input', input),
    [onAction],
  );

  useDisplayTimeout(() => onAction('timeout'), timeoutMs, state);

  useEffect(() => {
    screenRef.current.scrollToTop();
  }, [turnIndex, phase]);

  return (
    <Screen
      ref={screenRef}
      hasMoreButton
      header={
        <GameHeader
          gameName={game.name}
          label={subtitle ?? `Round ${turn.roundIndex + 1} of ${roundCount}`}
          index={turn.roundIndex}
          count={roundCount}
          action="Pause"
          onAction={onPause}
        />
      }
      footer={
        <TurnButton
          isAnswering={isAnswering}
          isTimed={timeoutMs !== null}
          submitButton={game.submitButton}
          onAction={onAction}
        />
      }
    >
      <TurnPrompt
        {...game.prompts[phase]({ turn, stepIndex, answer, marks })}
        hint={state.hint}
        focusKey={`${turnIndex} ${phase}`}
      />
      <game.Board
        turn={turn}
        turnIndex={turnIndex}
        phase={phase}
        stepIndex={stepIndex}
        isBlank={isBlank}
        answer={answer}
        marks={marks}
        isDisabled={!isAnswering && !wasAnswering}
        onInput={handleInput}
      />
    </Screen>
  );
};

export default TurnScreen;
