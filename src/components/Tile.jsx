import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import Icon from './Icon';
import Picture from './Picture';

/** A decorative `picture` or `icon` on the tint of `accent`. */
const Tile = ({
  picture,
  icon,
  accent = 'primary',
  size = 48,
  isRound = false,
}) => {
  const { colors } = useAppearance();
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * (isRound ? 0.5 : 0.28),
    backgroundColor: colors[`${accent}-tint`],
  };

  return (
    <View className="items-center justify-center" style={tileStyle}>
      {picture ? (
        <Picture source={picture} size={size * 0.62} />
      ) : (
        <Icon icon={icon} color={accent} size={size * 0.5} />
      )}
    </View>
  );
};

export default Tile;
