import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

/** Previews a size with the unscaled `textVariant`, so its own size never changes. */
const TextSizeOption = ({ label, textVariant, isSelected, onPress }) => (
  <AppPressable
    role="radio"
    label={label}
    aria-checked={isSelected}
    onPress={onPress}
    minHeight={64}
    className={`flex-row items-center justify-between rounded-[18px] border-2 px-4 ${isSelected ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
  >
    <AppText
      variant={textVariant}
      weight="bold"
      color={isSelected ? 'on-primary' : 'foreground'}
      maxScale={1}
    >
      {label}
    </AppText>
    {isSelected && <Icon icon={faCheck} color="on-primary" />}
  </AppPressable>
);

export default TextSizeOption;
