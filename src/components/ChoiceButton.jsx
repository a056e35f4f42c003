import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';

/** An option that calls `onPress(value)`. `role` is 'radio' or 'checkbox'. */
const ChoiceButton = ({
  label,
  accessibilityLabel = label,
  value,
  role,
  textVariant,
  isSelected,
  onPress,
}) => (
  <AppPressable
    role={role}
    label={accessibilityLabel}
    aria-checked={isSelected}
    onPress={() => onPress(value)}
    minHeight={64}
    className={`grow flex-row items-center justify-center gap-1.5 rounded-[18px] border-2 px-1 py-2 ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
  >
    {isSelected && <Icon icon={faCheck} color="on-primary" size={20} />}
    <AppText
      variant={textVariant}
      weight="bold"
      color={isSelected ? 'on-primary' : 'foreground'}
      className="shrink text-center"
    >
      {label}
    </AppText>
  </AppPressable>
);

export default ChoiceButton;
