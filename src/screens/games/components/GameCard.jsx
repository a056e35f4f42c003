import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { View } from 'react-native';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import DetailText from '../../../components/DetailText';
import Icon from '../../../components/Icon';
import Picture from '../../../components/Picture';
import { GAMES } from '../../../games/registry';
import { useOpenGame } from '../../../hooks/useOpenGame';
import { joinLabelParts } from '../../../utils/text';

/** A game's cover above its name. It fills a `Card`. */
const GameCard = ({ gameId, detail, isLocked }) => {
  const openGame = useOpenGame(gameId, isLocked);
  const { name, color, Cover, unlock } = GAMES[gameId];
  const caption = isLocked ? unlock.label : detail;

  return (
    <AppPressable
      label={joinLabelParts(name, caption)}
      className="grow"
      onPress={openGame}
    >
      <View
        className="h-32 items-center justify-center rounded-t-[22px]"
        style={{ backgroundColor: color }}
      >
        <Picture source={Cover} size={124} />
        {isLocked && (
          <View className="absolute right-2 top-2 rounded-full bg-surface p-2">
            <Icon icon={faLock} size={18} />
          </View>
        )}
      </View>
      <View className="pb-3 pl-3 pr-1 pt-2">
        <AppText weight="bold">{name}</AppText>
        <DetailText>{caption}</DetailText>
      </View>
    </AppPressable>
  );
};

export default GameCard;
