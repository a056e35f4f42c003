import { useMemo, useState } from 'react';
import { FadeIn } from '../../components/FadeIn';
import { MIN_LEVEL } from '../../constants/games';
import { useServices } from '../../context/ServicesContext';
import { getTimestamp } from '../../utils/dates';
import { loadGame } from '../registry';
import GamePlay from './GamePlay';
import GameTheme from './GameTheme';
import InstructionsScreen from './InstructionsScreen';
import ResultScreen from './ResultScreen';
import { useResultSave } from './useResultSave';

/**
 * Runs one game through the stages 'instructions', 'practice', 'play' and
 * 'result'. `sessionId`, `position`, `nextGameId` and `onSkip` apply in a
 * session, where `position` is `{ label, index, count }`.
 */
const GameShell = ({
  gameId,
  sessionId = null,
  position,
  nextGameId,
  onSkip,
  onNext,
  onStop,
}) => {
  const { random } = useServices();
  const game = useMemo(() => loadGame(gameId), [gameId]);
  const [stage, setStage] = useState({ name: 'instructions' });
  const [saveState, saveResult] = useResultSave();
  const headerProps = { ...position, action: sessionId ? 'Stop' : 'Back' };

  const handleStart = ({ level, records, bestSpan }) => {
    const turns = game.createTurns({ level, records, random });
    setStage({ name: 'play', level, bestSpan, turns });
  };

  const handlePractice = () => {
    const turns = game
      .createTurns({ level: MIN_LEVEL, random })
      .filter(turn => turn.roundIndex === 0);
    setStage({ name: 'practice', turns });
  };

  const handlePracticeEnd = () =>
    setStage({ name: 'instructions', hasPracticed: true });

  const handleComplete = outcome =>
    saveResult({
      ...outcome,
      gameId,
      sessionId,
      level: stage.level,
      playedAt: getTimestamp(),
    });

  return (
    <GameTheme color={game.color}>
      <FadeIn key={stage.name} fillsHeight className="basis-0">
        {stage.name === 'instructions' && (
          <InstructionsScreen
            game={game}
            headerProps={headerProps}
            hasPracticed={stage.hasPracticed}
            onStart={handleStart}
            onPractice={game.unlock ? undefined : handlePractice}
            onSkip={onSkip}
            onStop={onStop}
          />
        )}
        {stage.name === 'practice' && (
          <GamePlay
            game={game}
            turns={stage.turns}
            subtitle="Practice"
            onFinish={handlePracticeEnd}
            onStop={handlePracticeEnd}
          />
        )}
        {stage.name === 'play' && (
          <GamePlay
            game={game}
            turns={stage.turns}
            subtitle={position?.label}
            onComplete={handleComplete}
            onFinish={() => setStage({ ...stage, name: 'result' })}
            onStop={onStop}
          />
        )}
        {stage.name === 'result' && (
          <ResultScreen
            game={game}
            nextGameId={nextGameId}
            headerProps={headerProps}
            saveState={saveState}
            previousBestSpan={stage.bestSpan}
            onRetry={() => saveResult(saveState.result)}
            onNext={onNext}
            onStop={onStop}
          />
        )}
      </FadeIn>
    </GameTheme>
  );
};

export default GameShell;
