import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';

/** A check in a disc. Two borders draw it, because a view mounts faster than an SVG. */
const CheckMark = ({
  size = 24,
  color = 'piece-mark',
  markColor = 'piece',
  className = '',
}) => {
  const { colors } = useAppearance();
  const strokeWidth = Math.round(size / 10);
  const checkStyle = {
    width: size * 0.28,
    height: size * 0.5,
    marginTop: -size * 0.1,
    borderRightWidth: strokeWidth,
    borderBottomWidth: strokeWidth,
    borderColor: colors[markColor],
    transform: [{ rotate: '42deg' }],
  };

  return (
    <View
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: size, height: size, backgroundColor: colors[color] }}
    >
      <View style={checkStyle} />
    </View>
  );
};

export default CheckMark;
