import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FadeIn from '../../components/FadeIn';
import InlineNotice from '../../components/InlineNotice';
import Screen from '../../components/Screen';
import Tile from '../../components/Tile';
import { useAppearance } from '../../context/AppearanceContext';
import ResultCard from './ResultCard';

/** `saveStatus` is 'saving', 'saved' or 'failed'. */
const ResultScreen = ({
  game,
  nextGame,
  header,
  score,
  saveStatus,
  onRetry,
  onNext,
}) => {
  const { isStacked } = useAppearance();
  const hasFailed = saveStatus === 'failed';

  return (
    <Screen
      header={header}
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
    </Screen>
  );
};

export default ResultScreen;
