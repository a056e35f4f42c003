import { useState } from 'react';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import InlineNotice from '../../components/InlineNotice';
import Screen from '../../components/Screen';
import { findLevelOffer } from '../../domain/difficulty';
import {
  calculateAccuracy,
  countMarks,
  isNewBestSpan,
} from '../../domain/scoring';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import GameCover from './GameCover';
import GameHeader from './GameHeader';
import LevelOffer from './LevelOffer';
import NextGame from './NextGame';
import ResultCard from './ResultCard';

/** `saveState` comes from `useResultSave`. */
const ResultScreen = ({
  game,
  nextGameId,
  headerProps,
  saveState: { result, status, nextLevel },
  previousBestSpan,
  onRetry,
  onNext,
  onStop,
}) => {
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const { marks, longestSpan } = result;
  const isSaved = status === 'succeeded';
  const hasFailed = status === 'failed';
  const offeredDirection =
    isSaved && findLevelOffer(nextLevel, calculateAccuracy(countMarks(marks)));

  // Leaving during the save would hide its failure.
  const handleStop = () =>
    isSaved ? onStop() : setIsConfirmingStop(hasFailed);

  const handleStopConfirm = () => {
    setIsConfirmingStop(false);
    onStop();
  };

  useBackInterceptor(handleStop);

  return (
    <Screen
      hasMoreButton
      className="justify-center"
      header={<GameHeader {...headerProps} onAction={handleStop} />}
      footer={
        <Button
          label={hasFailed ? 'Try saving again' : 'Next'}
          isBusy={status === 'saving'}
          onPress={hasFailed ? onRetry : onNext}
        />
      }
    >
      {hasFailed && (
        <InlineNotice message="Couldn't save this game. Please try again." />
      )}
      <GameCover gameId={game.id} maxHeight={220} />
      <ResultCard
        game={game}
        marks={marks}
        bestSpan={
          isNewBestSpan(longestSpan, previousBestSpan) ? longestSpan : null
        }
      />
      {offeredDirection && (
        <LevelOffer gameId={game.id} direction={offeredDirection} />
      )}
      {nextGameId && <NextGame gameId={nextGameId} />}
      {isConfirmingStop && (
        <ConfirmDialog
          title="Leave without saving?"
          message="This game will not be counted."
          cancelLabel="Stay"
          confirmLabel="Leave"
          onCancel={() => setIsConfirmingStop(false)}
          onConfirm={handleStopConfirm}
        />
      )}
    </Screen>
  );
};

export default ResultScreen;
