import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FadeIn from '../../components/FadeIn';
import Heading from '../../components/Heading';
import Screen from '../../components/Screen';
import Tile from '../../components/Tile';
import { useAppearance } from '../../context/AppearanceContext';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import InstructionList from './InstructionList';

const PauseScreen = ({ game, onContinue, onStop }) => {
  const { isShortScreen, isStacked } = useAppearance();
  const titleRef = useAccessibilityFocus();

  return (
    <Screen
      footer={
        <>
          <Button label="Stop" variant="secondary" onPress={onStop} />
          <Button label="Continue" icon={faPlay} onPress={onContinue} />
        </>
      }
    >
      <FadeIn isGrowing className="justify-center gap-5">
        <View className="items-center gap-2">
          {!isShortScreen && !isStacked && (
            <Tile
              picture={game.picture}
              accent={game.accent}
              size={120}
              isRound
            />
          )}
          <Heading ref={titleRef} variant="title">
            Paused
          </Heading>
        </View>
        <Card className="gap-3.5 p-4">
          <AppText variant="button">{game.name}</AppText>
          <InstructionList game={game} />
        </Card>
      </FadeIn>
    </Screen>
  );
};

export default PauseScreen;
