import { memo, useEffect, useRef } from 'react';
import FadeIn from '../../components/FadeIn';
import Screen from '../../components/Screen';
import GameHeader from './GameHeader';
import TurnAction from './TurnAction';
import TurnContent from './TurnContent';

const TurnFrame = ({ game, phase, position, isTimed, setState, onPause }) => {
  const screenRef = useRef(null);

  useEffect(() => screenRef.current.scrollToTop(), [phase]);

  return (
    <Screen
      ref={screenRef}
      hasMoreButton
      header={
        <GameHeader
          gameName={game.name}
          position={position}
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
        <TurnContent setState={setState} />
      </FadeIn>
    </Screen>
  );
};

export default memo(TurnFrame);
