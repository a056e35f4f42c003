import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import { ROUTES } from '../../../constants/routes';
import { useAppearance } from '../../../context/AppearanceContext';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { isLateNight } from '../../../domain/dayClock';
import { selectSessionGames } from '../../../domain/sessionSelection';
import { useOperation } from '../../../hooks/useOperation';
import { startSession } from '../../../operations/session';
import { getTimePart } from '../../../utils/dates';
import SessionGameTiles from './SessionGameTiles';
import SessionLengthButton from './SessionLengthButton';
import SessionTitle from './SessionTitle';

// The start button's label grows only while it fits one line.
const LABEL_WIDTH = 192;
// The horizontal padding of the card, and also of the button.
const PADDING_WIDTH = 32;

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
  const { contentWidth } = useAppearance();
  const currentTime = getTimePart(useCurrentDateTime());
  const [runStartSession] = useOperation(
    startSession,
    "Couldn't start the session. Please try again.",
  );
  const [chosenLengthMin, setChosenLengthMin] = useState(null);
  const lengthMin = chosenLengthMin ?? defaultLengthMin;
  const lengthTitle = isFrameless ? null : `${lengthMin}-minute session`;
  const title = isDone ? 'Done for today' : lengthTitle;
  const Frame = isFrameless ? View : Card;
  const maxLabelWidth = contentWidth - (isFrameless ? 1 : 2) * PADDING_WIDTH;

  const handleStart = async () => {
    const { status } = await runStartSession(lengthMin);
    if (status === 'succeeded') {
      navigation.navigate(ROUTES.SESSION);
      setChosenLengthMin(null);
    }
  };

  return (
    <Frame
      className={isFrameless ? '-mt-3 gap-3' : 'gap-2 px-3.5 pb-3.5 pt-2.5'}
    >
      <View className="flex-row items-center">
        {isDone && (
          <View className="pr-3">
            <Icon icon={faCircleCheck} color="primary" size={32} />
          </View>
        )}
        <View className="flex-1">
          {isDone || isSimplified ? (
            <SessionTitle title={title} streak={streak} />
          ) : (
            <SessionLengthButton
              title={title}
              lengthMin={lengthMin}
              streak={streak}
              onChange={setChosenLengthMin}
            />
          )}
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
        maxScale={maxLabelWidth / LABEL_WIDTH}
        variant={isDone || isLateNight(currentTime) ? 'tinted' : 'primary'}
        onPress={handleStart}
      />
    </Frame>
  );
};

export default SessionCard;
