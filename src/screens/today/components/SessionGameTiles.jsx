import { View } from 'react-native';
import GameTile from '../../../components/GameTile';
import { useAppearance } from '../../../context/AppearanceContext';

const MAX_TILE_SIZE = 40;
const MIN_TILE_SIZE = 28;
const TILE_GAP = 4;
// The card's padding, and its longest title at text scale 1.
const PADDING_WIDTH = 28;
const TITLE_WIDTH = 190;

/** The decorative covers of a session's games. They are hidden if the title needs their width. */
const SessionGameTiles = ({ gameIds }) => {
  const { contentWidth, textScale } = useAppearance();
  const freeWidth = contentWidth - PADDING_WIDTH - TITLE_WIDTH * textScale;
  const size = Math.min(MAX_TILE_SIZE, freeWidth / gameIds.length - TILE_GAP);

  return (
    size >= MIN_TILE_SIZE && (
      <View className="flex-row" style={{ gap: TILE_GAP }}>
        {gameIds.map(gameId => (
          <GameTile key={gameId} gameId={gameId} size={size} />
        ))}
      </View>
    )
  );
};

export default SessionGameTiles;
