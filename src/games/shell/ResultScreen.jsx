import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import FadeIn from '../../components/FadeIn';
import InlineNotice from '../../components/InlineNotice';
import Screen from '../../components/Screen';
import Tile from '../../components/Tile';
import { useAppearance } from '../../context/AppearanceContext';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import GameHeader from './GameHeader';
import ResultCard from './ResultCard';

/** `saveStatus` is 'saving', 'saved' or 'failed'. */
const ResultScreen = ({
  game,
  nextGame,
  headerProps,
  score,
  saveStatus,
  onRetry,
  onNext,
  onStop,
}) => {
  const { isStacked } = useAppearance();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const hasFailed = saveStatus === 'failed';

  const handleStop = hasFailed ? () => setIsConfirmingStop(true) : onStop;

  const handleStopConfirm = () => {
    setIsConfirmingStop(false);
    onStop();
  };

  useBackInterceptor(handleStop);

  return (
    <Screen
      header={<GameHeader {...headerProps} onAction={handleStop} />}
      footer={
        <Button
          label={hasFailed ? 'Try again' : 'Next'}
          isBusy={saveStatus === 'saving'}
          onPress={hasFailed ? onRetry : onNext}
        />
      }
    >
      <FadeIn isGrowing className="justify-center gap-4">
        {hasFailed && (
          <InlineNotice message="Couldn't save this game. Please try again." />
        )}
        <ResultCard game={game} score={score} />
        {nextGame && (
          <View className="flex-row items-center justify-center gap-3">
            {!isStacked && (
              <Tile picture={nextGame.picture} accent={nextGame.accent} />
            )}
            <AppText color="foreground-muted" className="shrink text-center">
              Up next: <AppText weight="bold">{nextGame.name}</AppText>
            </AppText>
          </View>
        )}
      </FadeIn>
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
