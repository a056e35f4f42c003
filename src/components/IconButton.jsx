import AppPressable from './AppPressable';
import Icon from './Icon';

/** A button whose `label` is for the screen reader only. It stretches with its row. */
const IconButton = ({ icon, ...pressableProps }) => (
  <AppPressable
    minHeight={64}
    className="w-16 items-center justify-center rounded-[18px] border-2 border-outline bg-surface"
    {...pressableProps}
  >
    <Icon icon={icon} />
  </AppPressable>
);

export default IconButton;
