import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import GameShell from '../../games/shell/GameShell';
import { useBackgroundOperation } from '../../hooks/useBackgroundOperation';
import { useOperation } from '../../hooks/useOperation';
import { endSession, skipGame } from '../../operations/session';
import {
  advanceSession,
  selectSession,
  skipToSummary,
} from '../../store/sessionSlice';
import SessionSummary from './components/SessionSummary';

const Session = ({ navigation }) => {
  const dispatch = useDispatch();
  const { id, gameIds, gameIndex, scoresByGameId } = useSelector(selectSession);
  const [runSkipGame] = useOperation(skipGame);
  const runEndSession = useBackgroundOperation(endSession);
  const isOver = gameIndex >= gameIds.length;
  const hasScores = Object.keys(scoresByGameId).length > 0;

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
        <SessionSummary
          scoresByGameId={scoresByGameId}
          onClose={() => navigation.pop()}
        />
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
      onStop={() => dispatch(skipToSummary())}
    />
  );
};

export default Session;
