import { View } from 'react-native';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';

const TabButton = ({
  label,
  hint,
  icon,
  textVariant,
  maxTextScale,
  isSelected,
  onPress,
}) => (
  <AppPressable
    role="tab"
    label={label}
    accessibilityHint={hint}
    aria-selected={isSelected}
    onPress={onPress}
    className="flex-1 items-center gap-0.5 pb-1.5 pt-2"
  >
    <View
      className={`h-9 w-14 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'bg-transparent'}`}
    >
      <Icon
        icon={icon}
        color={isSelected ? 'on-primary' : 'foreground-muted'}
        size={24}
      />
    </View>
    <AppText
      variant={textVariant}
      weight={isSelected ? 'bold' : 'semibold'}
      color={isSelected ? 'primary' : 'foreground-muted'}
      maxScale={maxTextScale}
      className="text-center"
    >
      {label}
    </AppText>
  </AppPressable>
);

export default TabButton;
