import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faHeart } from '@fortawesome/free-solid-svg-icons/faHeart';
import { faLeaf } from '@fortawesome/free-solid-svg-icons/faLeaf';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

const PADS = {
  Red: { className: 'bg-pad-red', icon: faHeart, color: 'surface' },
  Blue: { className: 'bg-pad-blue', icon: faDroplet, color: 'surface' },
  Green: { className: 'bg-pad-green', icon: faLeaf, color: 'surface' },
  Yellow: { className: 'bg-pad-yellow', icon: faStar, color: 'foreground' },
};

// A pad of this size fits its name at text scale 1.
const UNSCALED_PAD_SIZE = 96;

/** A color with its own symbol and name, so that no pad relies on color alone. */
const PadFace = ({ colorName, size }) => {
  const { className, icon, color } = PADS[colorName];

  return (
    <View
      className={`items-center justify-center ${className}`}
      style={{ width: size, height: size, borderRadius: size * 0.2 }}
    >
      <Icon icon={icon} color={color} size={size * 0.32} />
      <AppText
        variant={size < UNSCALED_PAD_SIZE ? 'detail' : 'heading'}
        weight="bold"
        color={color}
        maxScale={Math.max(1, size / UNSCALED_PAD_SIZE)}
      >
        {colorName}
      </AppText>
    </View>
  );
};

export default PadFace;
