import { useCallback, useEffect, useRef } from 'react';
import FadeIn from '../../components/FadeIn';
import Screen from '../../components/Screen';
import GameHeader from './GameHeader';
import { applyInput } from './playState';
import TurnAction from './TurnAction';
import TurnPrompt from './TurnPrompt';
import { usePlayTimers } from './usePlayTimers';

const getRoundPosition = ({ turn, turns }) => {
  const count = turns.at(-1).roundIndex + 1;
  return {
    label: `Round ${turn.roundIndex + 1} of ${count}`,
    index: turn.roundIndex,
    count,
  };
};

/** One turn. Without a `position`, the header counts the rounds. */
const TurnScreen = ({ state, setState, position, onPause }) => {
  const { game, turn, phase, answer, stepIndex, isBlank } = state;
  const screenRef = useRef(null);
  const isTimed = usePlayTimers(state, setState);
  const handleInput = useCallback(
    input => setState(current => applyInput(current, input)),
    [setState],
  );

  useEffect(() => screenRef.current.scrollToTop(), [phase]);

  const roundPosition = getRoundPosition(state);
  const prompt = game.prompts[phase]({
    turn,
    answer,
    stepIndex,
    score: state.scores.at(-1),
    roundLabel: roundPosition.label,
  });

  return (
    <Screen
      ref={screenRef}
      hasMoreButton
      header={
        <GameHeader
          gameName={game.name}
          position={position ?? roundPosition}
          action="Pause"
          onAction={onPause}
        />
      }
      footer={
        <TurnAction
          phase={phase}
          submitButton={game.submitButton}
          isTimed={isTimed}
          onTransition={setState}
        />
      }
    >
      <FadeIn isGrowing className="gap-3">
        <TurnPrompt phase={phase} {...prompt} />
        <game.Board
          turn={turn}
          phase={phase}
          answer={answer}
          stepIndex={stepIndex}
          isBlank={isBlank}
          onInput={handleInput}
        />
      </FadeIn>
    </Screen>
  );
};

export default TurnScreen;
