import GameTile from '../../components/GameTile';
import BoardArea from '../common/BoardArea';

const MIN_SIZE = 72;
const MAX_SIZE = 290;

/** A game's cover in the free height. It is hidden where the text needs that space. */
const GameCover = ({ gameId, maxHeight }) => (
  <BoardArea minHeight={0} maxHeight={maxHeight}>
    {({ height }) =>
      height >= MIN_SIZE && (
        <GameTile gameId={gameId} size={Math.min(height, MAX_SIZE)} />
      )
    }
  </BoardArea>
);

export default GameCover;
