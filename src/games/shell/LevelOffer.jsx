import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOperation } from '../../hooks/useOperation';
import { changeGameLevel } from '../../operations/games';

const LABELS_BY_DIRECTION = {
  harder: 'Too easy? Make it harder',
  easier: 'Make it easier',
};

/** Changes the game's level once. `direction` is 'harder' or 'easier'. */
const LevelOffer = ({ gameId, direction }) => {
  const [runChangeLevel, isRunning] = useOperation(changeGameLevel);
  const [confirmation, setConfirmation] = useState(null);

  useAnnouncement(confirmation);

  const handlePress = async () => {
    const { status } = await runChangeLevel(gameId, direction);
    if (status === 'succeeded') {
      setConfirmation(`It will be ${direction} next time.`);
    }
  };

  if (confirmation) {
    return (
      <View className="min-h-14 justify-center">
        <AppText weight="bold" className="text-center">
          {confirmation}
        </AppText>
      </View>
    );
  }
  return (
    <Button
      label={LABELS_BY_DIRECTION[direction]}
      variant="outlined"
      isSmall
      isBusy={isRunning}
      onPress={handlePress}
    />
  );
};

export default LevelOffer;
