import { View } from 'react-native';
import { usePieceStyle } from './usePieceStyle';

/** A light card on the game's color. Text on it takes the color 'on-piece'. */
const Piece = ({ tone, style, ...viewProps }) => {
  const pieceStyle = usePieceStyle(tone);

  return <View style={{ ...pieceStyle, ...style }} {...viewProps} />;
};

export default Piece;
