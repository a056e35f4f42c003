import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FadeIn from '../../components/FadeIn';
import Heading from '../../components/Heading';
import QueryError from '../../components/QueryError';
import Screen from '../../components/Screen';
import { useAppearance } from '../../context/AppearanceContext';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useQuery } from '../../hooks/useQuery';
import { loadGameSetup } from '../../queries/games';
import InstructionList from './InstructionList';

const styles = StyleSheet.create({
  enlarged: { transform: [{ scale: 1.15 }] },
});

/** `onPractice` and `onSkip` are absent where the choice does not apply. */
const InstructionsScreen = ({
  gameId,
  game,
  header,
  hasPracticed,
  onStart,
  onPractice,
  onSkip,
}) => {
  const { colors, isShortScreen } = useAppearance();
  const {
    data: setup,
    error,
    isLoading,
    retry,
  } = useQuery(loadGameSetup, { gameId });
  const titleRef = useAccessibilityFocus(isLoading);

  if (!setup) {
    return (
      <Screen header={header}>{error && <QueryError onRetry={retry} />}</Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button label="Start" icon={faPlay} onPress={() => onStart(setup)} />
      }
    >
      <FadeIn isGrowing className="gap-3.5">
        <View
          aria-hidden
          className={`items-center justify-center rounded-3xl ${isShortScreen ? 'h-32' : 'max-h-64 min-h-40 grow'}`}
          style={{ backgroundColor: colors[`${game.accent}-tint`] }}
        >
          <View style={isShortScreen ? undefined : styles.enlarged}>
            <game.Miniature />
          </View>
        </View>
        <Heading ref={titleRef} variant="title">
          {game.name}
        </Heading>
        {hasPracticed && (
          <AppText weight="bold" color="primary">
            That was practice. Tap Start to play.
          </AppText>
        )}
        <InstructionList game={game} />
        <View className="mt-auto gap-3 pt-2">
          {onPractice && (
            <Button
              label="Try a practice round"
              variant="tinted"
              onPress={onPractice}
            />
          )}
          {onSkip && (
            <Button
              label="Skip this game"
              variant="secondary"
              onPress={onSkip}
            />
          )}
        </View>
      </FadeIn>
    </Screen>
  );
};

export default InstructionsScreen;
