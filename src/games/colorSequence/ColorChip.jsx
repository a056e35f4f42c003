import { memo } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import { useAppearance } from '../../context/AppearanceContext';
import CheckMark from '../common/CheckMark';
import { PADS } from './pads';

/** A small picture of a pad, with a check if the player tapped it in its turn. */
const ColorChip = ({ colorName, size, isCorrect }) => {
  const { colors } = useAppearance();
  const { fillColor, textColor, icon } = PADS[colorName];

  return (
    <View
      className="items-center justify-center rounded-xl border-2 border-outline"
      style={{ width: size, height: size, backgroundColor: colors[fillColor] }}
    >
      <Icon icon={icon} color={textColor} size={size / 2} />
      {isCorrect && (
        <CheckMark
          size={Math.round(size / 2)}
          color="foreground"
          markColor="page"
          className="absolute -right-2 -top-2"
        />
      )}
    </View>
  );
};

export default memo(ColorChip);
