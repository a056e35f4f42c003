import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import DetailText from '../../../components/DetailText';
import Icon from '../../../components/Icon';
import { ROUTES } from '../../../constants/routes';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { isLateNight } from '../../../domain/dayClock';
import { selectSessionGames } from '../../../domain/sessionSelection';
import { formatStreak } from '../../../domain/streak';
import { useOperation } from '../../../hooks/useOperation';
import { startSession } from '../../../operations/session';
import { getTimePart } from '../../../utils/dates';
import SessionGameTiles from './SessionGameTiles';
import SessionLengthButton from './SessionLengthButton';

/** `isFrameless` omits the card and the session's length. */
const SessionCard = ({
  gameStatuses,
  streak,
  defaultLengthMin,
  isDone,
  isSimplified,
  isFrameless,
}) => {
  const navigation = useNavigation();
  const currentTime = getTimePart(useCurrentDateTime());
  const [runStartSession] = useOperation(
    startSession,
    "Couldn't start the session. Please try again.",
  );
  const [chosenLengthMin, setChosenLengthMin] = useState(null);
  const lengthMin = chosenLengthMin ?? defaultLengthMin;
  const Frame = isFrameless ? View : Card;

  const handleStart = async () => {
    const { status } = await runStartSession(lengthMin);
    if (status === 'succeeded') {
      navigation.navigate(ROUTES.SESSION);
      setChosenLengthMin(null);
    }
  };

  const title = (isDone || !isFrameless) && (
    <AppText weight="bold" maxScale={1.5} className="shrink">
      {isDone ? 'Done for today' : `${lengthMin}-minute session`}
    </AppText>
  );

  return (
    <Frame className={isFrameless ? '-mt-3 gap-3' : 'gap-2.5 p-3.5'}>
      <View className="flex-row items-center">
        {isDone && (
          <View className="pr-3">
            <Icon icon={faCircleCheck} color="primary" size={32} />
          </View>
        )}
        <View className="flex-1">
          {isDone || isSimplified ? (
            title
          ) : (
            <SessionLengthButton
              lengthMin={lengthMin}
              onChange={setChosenLengthMin}
            >
              {title}
            </SessionLengthButton>
          )}
          <DetailText maxScale={1.6}>{formatStreak(streak)}</DetailText>
        </View>
        {!isDone && !isFrameless && (
          <SessionGameTiles
            gameIds={selectSessionGames(gameStatuses, lengthMin)}
          />
        )}
      </View>
      <Button
        label="Start daily session"
        icon={faPlay}
        variant={isDone || isLateNight(currentTime) ? 'tinted' : 'primary'}
        onPress={handleStart}
      />
    </Frame>
  );
};

export default SessionCard;
