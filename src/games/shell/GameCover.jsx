import Picture from '../../components/Picture';
import BoardArea from '../common/BoardArea';

const MIN_SIZE = 72;
const MAX_SIZE = 260;

/** A game's cover in the free height. It is hidden where the text needs that space. */
const GameCover = ({ game, maxHeight }) => (
  <BoardArea minHeight={0} maxHeight={maxHeight}>
    {({ height }) =>
      height >= MIN_SIZE && (
        <Picture source={game.Cover} size={Math.min(height, MAX_SIZE)} />
      )
    }
  </BoardArea>
);

export default GameCover;
