import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { useAppearance } from '../../../context/AppearanceContext';

const FinishedGroupHeader = ({ title, isExpanded, onPress }) => {
  const { isCompact } = useAppearance();
  const label = `${title}: all\u00A0checked off`;

  return (
    <AppPressable
      label={label}
      aria-expanded={isExpanded}
      minHeight={64}
      className="flex-row items-center gap-2.5 px-4 py-2"
      onPress={onPress}
    >
      {!isCompact && <Icon icon={faCircleCheck} color="primary" size={26} />}
      <AppText variant="label" className="flex-1">
        {label}
      </AppText>
      <Icon
        icon={isExpanded ? faChevronUp : faChevronDown}
        color="foreground-muted"
        size={20}
      />
    </AppPressable>
  );
};

export default FinishedGroupHeader;
