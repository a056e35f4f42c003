import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';

const BASE_SIZE = 22;
const MAX_SCALE = 1.4;

/** A decorative FontAwesome icon. Without a `size` it grows with the text. */
const Icon = ({ icon, color = 'foreground', size }) => {
  const { colors, textScale } = useAppearance();

  return (
    <View aria-hidden>
      <FontAwesomeIcon
        icon={icon}
        color={colors[color]}
        size={size ?? Math.round(BASE_SIZE * Math.min(textScale, MAX_SCALE))}
      />
    </View>
  );
};

export default memo(Icon);
