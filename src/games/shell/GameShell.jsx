import { useState } from 'react';
import { MIN_LEVEL } from '../../constants/games';
import { useServices } from '../../context/ServicesContext';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useOperation } from '../../hooks/useOperation';
import { recordGameResult } from '../../operations/games';
import { getTimestamp } from '../../utils/dates';
import { GAMES } from '../registry';
import GameHeader from './GameHeader';
import GamePlay from './GamePlay';
import InstructionsScreen from './InstructionsScreen';
import ResultScreen from './ResultScreen';

const PRACTICE_POSITION = { label: 'Practice', index: 0, count: 1 };

/**
 * Runs one game through the stages 'instructions', 'practice', 'play' and
 * 'result'. `sessionId`, `position`, `nextGameId` and `onSkip` apply in a session.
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
  const game = GAMES[gameId];
  const { random } = useServices();
  const [runSave] = useOperation(recordGameResult, null);
  const [stage, setStage] = useState({ name: 'instructions' });
  const [saveState, setSaveState] = useState(null);

  // The later stages handle Android's back themselves.
  useBackInterceptor(() => {
    if (stage.name === 'instructions') {
      onStop();
    }
  });

  const saveResult = async result => {
    setSaveState({ result, status: 'saving' });
    const { status } = await runSave(result);
    setSaveState({
      result,
      status: status === 'succeeded' ? 'saved' : 'failed',
    });
  };

  const handleStart = setup =>
    setStage({
      name: 'play',
      level: setup.level,
      turns: game.createTurns({ ...setup, random }),
    });

  const handlePractice = () => {
    const turns = game.createTurns({ level: MIN_LEVEL, random });
    setStage({
      name: 'practice',
      turns: turns.filter(turn => turn.roundIndex === 0),
    });
  };

  const handlePracticeEnd = () =>
    setStage({ name: 'instructions', hasPracticed: true });

  const headerProps = { position, action: sessionId ? 'Stop' : 'Back' };
  const header = <GameHeader {...headerProps} onAction={onStop} />;

  if (stage.name === 'practice') {
    return (
      <GamePlay
        game={game}
        turns={stage.turns}
        position={PRACTICE_POSITION}
        onFinish={handlePracticeEnd}
        onStop={handlePracticeEnd}
      />
    );
  }
  if (stage.name === 'play') {
    return (
      <GamePlay
        game={game}
        turns={stage.turns}
        position={position}
        onComplete={outcome =>
          saveResult({
            ...outcome,
            gameId,
            sessionId,
            level: stage.level,
            playedAt: getTimestamp(),
          })
        }
        onFinish={() => setStage({ name: 'result' })}
        onStop={onStop}
      />
    );
  }
  if (stage.name === 'result') {
    return (
      <ResultScreen
        game={game}
        nextGame={GAMES[nextGameId]}
        headerProps={headerProps}
        score={saveState.result.score}
        saveStatus={saveState.status}
        onRetry={() => saveResult(saveState.result)}
        onNext={onNext}
        onStop={onStop}
      />
    );
  }
  return (
    <InstructionsScreen
      gameId={gameId}
      game={game}
      header={header}
      hasPracticed={stage.hasPracticed}
      onStart={handleStart}
      onPractice={game.unlock ? undefined : handlePractice}
      onSkip={onSkip}
    />
  );
};

export default GameShell;
