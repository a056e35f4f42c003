import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Heading from '../../components/Heading';
import QueryError from '../../components/QueryError';
import Screen from '../../components/Screen';
import { ROUTES } from '../../constants/routes';
import { useAppearance } from '../../context/AppearanceContext';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useQuery } from '../../hooks/useQuery';
import { loadGameSetup } from '../../queries/games';
import GameCover from './GameCover';
import GameHeader from './GameHeader';
import InstructionList from './InstructionList';

/** `onPractice` and `onSkip` are absent where the choice does not apply. */
const InstructionsScreen = ({
  game,
  headerProps,
  hasPracticed,
  onStart,
  onPractice,
  onSkip,
  onStop,
}) => {
  const navigation = useNavigation();
  const { isCompact } = useAppearance();
  const query = useQuery(loadGameSetup, { gameId: game.id });
  const titleRef = useAccessibilityFocus(query.isLoading);
  const setup = query.data;
  const header = <GameHeader {...headerProps} onAction={onStop} />;
  const optionProps = {
    variant: 'outlined',
    className: isCompact ? '' : 'flex-1',
  };

  useBackInterceptor(onStop);

  const handleOpenTool = () =>
    navigation.popTo(ROUTES.TABS, {
      screen: ROUTES.GAMES_TAB,
      params: { screen: game.unlock.route, initial: false },
    });

  if (!setup) {
    return (
      <Screen header={header}>
        {query.error && <QueryError onRetry={query.retry} />}
      </Screen>
    );
  }

  const mainButton = setup.isPlayable ? (
    <Button label="Start" icon={faPlay} onPress={() => onStart(setup)} />
  ) : (
    <Button
      label={game.unplayableNotice.buttonLabel}
      onPress={handleOpenTool}
    />
  );

  return (
    <Screen hasMoreButton header={header} footer={mainButton}>
      <GameCover gameId={game.id} />
      <Heading ref={titleRef} variant="title">
        {game.name}
      </Heading>
      {hasPracticed && (
        <AppText weight="bold">That was practice. Tap Start to play.</AppText>
      )}
      {setup.isPlayable ? (
        <InstructionList game={game} />
      ) : (
        <AppText>{game.unplayableNotice.message}</AppText>
      )}
      <View className={`gap-3 pt-2 ${isCompact ? '' : 'flex-row'}`}>
        {onPractice && (
          <Button {...optionProps} label="Practice" onPress={onPractice} />
        )}
        {onSkip && (
          <Button
            {...optionProps}
            label="Skip"
            accessibilityLabel="Skip this game"
            onPress={onSkip}
          />
        )}
      </View>
    </Screen>
  );
};

export default InstructionsScreen;
