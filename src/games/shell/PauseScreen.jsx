import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import Screen from '../../components/Screen';
import { SPAN_NOUNS_BY_GAME_ID } from '../../constants/games';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import GameCover from './GameCover';
import GameHeader from './GameHeader';
import InstructionList from './InstructionList';

/** "Stop" is on the left, so that a repeated press of "Pause" cannot end the game. */
const PauseScreen = ({
  game,
  canShowAgain,
  onContinue,
  onShowAgain,
  onStop,
}) => {
  const titleRef = useAccessibilityFocus();

  return (
    <Screen
      hasMoreButton
      header={<GameHeader action="Stop" onAction={onStop} />}
      footer={
        <>
          {canShowAgain && (
            <Button
              label={`Show the ${SPAN_NOUNS_BY_GAME_ID[game.id].item}s again`}
              variant="outlined"
              maxScale={1.2}
              onPress={onShowAgain}
            />
          )}
          <Button label="Continue" icon={faPlay} onPress={onContinue} />
        </>
      }
    >
      <GameCover gameId={game.id} />
      <Heading ref={titleRef} variant="title">
        Paused
      </Heading>
      <InstructionList game={game} />
    </Screen>
  );
};

export default PauseScreen;
