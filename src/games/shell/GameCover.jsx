import GameTile from '../../components/GameTile';
import BoardArea from '../common/BoardArea';

const MIN_SIZE = 56;
const MAX_WIDTH_FRACTION = 0.83;

/** A game's cover in the free height. It is hidden where the text needs that space. */
const GameCover = ({ gameId, maxHeight }) => (
  <BoardArea minHeight={0} maxHeight={maxHeight}>
    {({ width, height }) =>
      height >= MIN_SIZE && (
        <GameTile
          gameId={gameId}
          size={Math.min(height, width * MAX_WIDTH_FRACTION)}
        />
      )
    }
  </BoardArea>
);

export default GameCover;
