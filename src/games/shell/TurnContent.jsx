import { useCallback, useContext } from 'react';
import { applyInput, getRoundPosition } from './playState';
import { PlayStateContext } from './PlayStateContext';
import TurnPrompt from './TurnPrompt';

const TurnContent = ({ setState }) => {
  const state = useContext(PlayStateContext);
  const handleInput = useCallback(
    input => setState(current => applyInput(current, input)),
    [setState],
  );
  const { game, turn, phase, answer, stepIndex, isBlank } = state;
  const prompt = game.prompts[phase]({
    turn,
    answer,
    stepIndex,
    score: state.scores.at(-1),
    roundLabel: getRoundPosition(state).label,
  });

  return (
    <>
      <TurnPrompt phase={phase} {...prompt} />
      <game.Board
        turn={turn}
        phase={phase}
        answer={answer}
        stepIndex={stepIndex}
        isBlank={isBlank}
        onInput={handleInput}
      />
    </>
  );
};

export default TurnContent;
