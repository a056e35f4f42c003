import { useAppearance } from '../../context/AppearanceContext';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import Icon from '../Icon';

/** Looks like a text field, shows `text` and opens a picker. */
const PickerButton = ({ label, text, icon, className = '', onPress }) => {
  const { isCompact } = useAppearance();

  return (
    <AppPressable
      label={label}
      onPress={onPress}
      minHeight={64}
      className={`flex-row items-center gap-3 rounded-[18px] border-2 border-outline bg-surface px-4 py-2 ${className}`}
    >
      {!isCompact && <Icon icon={icon} color="primary" />}
      <AppText weight="bold" className="shrink">
        {text}
      </AppText>
    </AppPressable>
  );
};

export default PickerButton;
