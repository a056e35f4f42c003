import { memo } from 'react';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { useAppearance } from '../../context/AppearanceContext';
import { useGameTextScale } from '../common/useGameTextScale';
import { PADS } from './pads';

const PadButton = ({ colorName, iconSize, disabled, onPress }) => {
  const { colors } = useAppearance();
  const maxScale = useGameTextScale();
  const { fillColor, textColor, icon } = PADS[colorName];

  return (
    <AppPressable
      label={colorName}
      debounce="cell"
      disabled={disabled}
      className="flex-1 items-center justify-center gap-1 rounded-[34px] border-2 border-outline"
      style={{ backgroundColor: colors[fillColor] }}
      onPress={() => onPress(colorName)}
    >
      <Icon icon={icon} color={textColor} size={iconSize} />
      <AppText variant="heading" color={textColor} maxScale={maxScale}>
        {colorName}
      </AppText>
    </AppPressable>
  );
};

export default memo(PadButton);
