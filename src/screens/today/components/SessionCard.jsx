import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Sprig from '../../../../assets/images/sprig.svg';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Heading from '../../../components/Heading';
import Icon from '../../../components/Icon';
import Picture from '../../../components/Picture';
import Tile from '../../../components/Tile';
import { ROUTES } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';
import { selectSessionGames } from '../../../domain/sessionSelection';
import { GAMES } from '../../../games/registry';
import { useOperation } from '../../../hooks/useOperation';
import { startSession } from '../../../operations/session';
import SessionLengthButton from './SessionLengthButton';

const SessionCard = ({
  gameStatuses,
  defaultLengthMin,
  isDone,
  isSimplified,
}) => {
  const navigation = useNavigation();
  const { colors, isStacked, isHighContrast } = useAppearance();
  const [runStartSession] = useOperation(
    startSession,
    "Couldn't start the session. Please try again.",
  );
  const [chosenLengthMin, setChosenLengthMin] = useState(null);
  const lengthMin = chosenLengthMin ?? defaultLengthMin;
  const gameIds = selectSessionGames(gameStatuses, lengthMin);

  const handleStart = async () => {
    const { status } = await runStartSession(lengthMin);
    if (status === 'succeeded') {
      navigation.navigate(ROUTES.SESSION);
      setChosenLengthMin(null);
    }
  };

  return (
    <View className="gap-3.5 overflow-hidden rounded-3xl bg-primary p-[18px]">
      {!isStacked && !isHighContrast && (
        <View className="absolute -right-4 bottom-6 opacity-20">
          <Picture source={Sprig} size={130} color={colors['primary-light']} />
        </View>
      )}
      {isDone ? (
        <View className="flex-row items-center gap-2.5">
          <Icon icon={faCircleCheck} color="on-primary" size={30} />
          <Heading color="on-primary" className="shrink">
            Done for today
          </Heading>
        </View>
      ) : (
        <View className="flex-row flex-wrap items-center justify-between gap-2.5">
          <View className="max-w-full">
            <Heading color="on-primary">Today's session</Heading>
            <AppText variant="detail" color="on-primary">
              {isSimplified
                ? `About ${lengthMin} minutes`
                : `${gameIds.length} short games`}
            </AppText>
          </View>
          {!isSimplified && (
            <SessionLengthButton
              lengthMin={lengthMin}
              onChange={setChosenLengthMin}
            />
          )}
        </View>
      )}
      {!isDone && !isStacked && (
        <View className="flex-row gap-2.5">
          {gameIds.map(gameId => (
            <Tile
              key={gameId}
              picture={GAMES[gameId].picture}
              accent={GAMES[gameId].accent}
              size={56}
            />
          ))}
        </View>
      )}
      <Button
        label={isDone ? 'Play another session' : 'Start daily session'}
        icon={isDone ? undefined : faPlay}
        variant="inverse"
        onPress={handleStart}
      />
    </View>
  );
};

export default SessionCard;
