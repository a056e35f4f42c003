import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import GameShell from '../../games/shell/GameShell';
import { useBackgroundOperation } from '../../hooks/useBackgroundOperation';
import { useOperation } from '../../hooks/useOperation';
import { endSession, skipGame } from '../../operations/session';
import {
  advanceSession,
  selectHasSessionScore,
  selectSession,
  stopSession,
} from '../../store/sessionSlice';
import SessionSummary from './components/SessionSummary';

const Session = ({ navigation }) => {
  const dispatch = useDispatch();
  const session = useSelector(selectSession);
  const hasScores = useSelector(selectHasSessionScore);
  const [runSkipGame] = useOperation(skipGame);
  const runEndSession = useBackgroundOperation(endSession);
  const { id, gameIds, gameIndex } = session;
  const isOver = gameIndex >= gameIds.length;

  useEffect(() => {
    if (isOver) {
      runEndSession();
    }
  }, [isOver, runEndSession]);

  useEffect(() => {
    if (isOver && !hasScores) {
      navigation.pop();
    }
  }, [isOver, hasScores, navigation]);

  if (isOver) {
    return (
      hasScores && (
        <SessionSummary session={session} onClose={() => navigation.pop()} />
      )
    );
  }
  return (
    <GameShell
      key={gameIndex}
      gameId={gameIds[gameIndex]}
      nextGameId={gameIds[gameIndex + 1]}
      sessionId={id}
      position={{
        label: `Game ${gameIndex + 1} of ${gameIds.length}`,
        index: gameIndex,
        count: gameIds.length,
      }}
      onSkip={runSkipGame}
      onNext={() => dispatch(advanceSession())}
      onStop={() => dispatch(stopSession())}
    />
  );
};

export default Session;
