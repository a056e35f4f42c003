import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../constants/routes';
import { GAMES } from '../games/registry';
import GameTile from './GameTile';
import Icon from './Icon';
import ListRow from './ListRow';

/** Opens a game. A locked game opens the tool that unlocks it instead. */
const GameRow = ({ gameId, detail, isLocked, isLarge = false }) => {
  const navigation = useNavigation();
  const { name, unlock } = GAMES[gameId];

  const handlePress = () =>
    isLocked
      ? navigation.navigate(unlock.route)
      : navigation.navigate(ROUTES.SINGLE_GAME, { gameId });

  return (
    <ListRow
      title={name}
      detail={isLocked ? unlock.label : detail}
      leading={<GameTile gameId={gameId} size={isLarge ? 72 : 48} />}
      trailing={
        isLocked ? (
          <Icon icon={faLock} color="foreground-muted" size={22} />
        ) : undefined
      }
      isLarge={isLarge}
      onPress={handlePress}
    />
  );
};

export default GameRow;
