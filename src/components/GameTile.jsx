import { View } from 'react-native';
import { GAMES } from '../games/registry';
import Picture from './Picture';

/** A game's decorative cover on its color. */
const GameTile = ({ gameId, size = 48 }) => {
  const { Cover, color } = GAMES[gameId];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: color,
  };

  return (
    <View className="items-center justify-center" style={tileStyle}>
      <Picture source={Cover} size={size * 0.9} />
    </View>
  );
};

export default GameTile;
