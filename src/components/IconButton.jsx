import AppPressable from './AppPressable';
import Icon from './Icon';

/** A square button whose `label` is for the screen reader only. */
const IconButton = ({ icon, disabled = false, ...pressableProps }) => (
  <AppPressable
    disabled={disabled}
    className={`h-16 w-16 items-center justify-center rounded-[18px] border-2 ${disabled ? 'border-inset bg-inset' : 'border-outline bg-surface'}`}
    {...pressableProps}
  >
    <Icon icon={icon} color={disabled ? 'outline' : 'foreground'} />
  </AppPressable>
);

export default IconButton;
