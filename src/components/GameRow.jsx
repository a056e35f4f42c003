import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { useAppearance } from '../context/AppearanceContext';
import { GAMES } from '../games/registry';
import { useOpenGame } from '../hooks/useOpenGame';
import GameTile from './GameTile';
import Icon from './Icon';
import ListRow from './ListRow';

/** Opens a game. A locked game opens the tool that unlocks it instead. */
const GameRow = ({ gameId, detail, isLocked, isLarge = false }) => {
  const { isStacked } = useAppearance();
  const openGame = useOpenGame(gameId, isLocked);
  const { name, unlock } = GAMES[gameId];
  // A stacked row hides `leading`, but users know a game by its cover.
  const trailingCover = isStacked ? (
    <GameTile gameId={gameId} size={56} />
  ) : undefined;

  return (
    <ListRow
      title={name}
      detail={isLocked ? unlock.label : detail}
      leading={<GameTile gameId={gameId} size={isLarge ? 72 : 48} />}
      trailing={
        isLocked ? (
          <Icon icon={faLock} color="foreground-muted" size={22} />
        ) : (
          trailingCover
        )
      }
      isLarge={isLarge}
      onPress={openGame}
    />
  );
};

export default GameRow;
