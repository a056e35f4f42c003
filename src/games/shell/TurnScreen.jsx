import { useMemo } from 'react';
import { getRoundPosition } from './playState';
import { PlayStateContext } from './PlayStateContext';
import TurnFrame from './TurnFrame';
import { usePlayTimers } from './usePlayTimers';

/** One turn. Without a `position`, the header counts the rounds. */
const TurnScreen = ({ state, setState, position, onPause }) => {
  const { game, turn, turns, phase } = state;
  const isTimed = usePlayTimers(state, setState);
  const roundPosition = useMemo(
    () => getRoundPosition({ turn, turns }),
    [turn, turns],
  );

  return (
    <PlayStateContext value={state}>
      <TurnFrame
        game={game}
        phase={phase}
        position={position ?? roundPosition}
        isTimed={isTimed}
        setState={setState}
        onPause={onPause}
      />
    </PlayStateContext>
  );
};

export default TurnScreen;
