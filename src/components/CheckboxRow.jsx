import { useAppearance } from '../context/AppearanceContext';
import { useRemainingWidth } from '../hooks/useRemainingWidth';
import { joinLabelParts } from '../utils/text';
import AppPressable from './AppPressable';
import Checkbox from './Checkbox';
import FittedTitle from './FittedTitle';
import RowText from './RowText';

// The row's padding and border, the box and the gap after it.
const NON_TEXT_WIDTH = 94;
// The widest `trailing` element and the gap before it.
const TRAILING_WIDTH = 78;

/**
 * A checkbox whose whole row is the target. The box stays beside `title` while
 * its longest word fits. `trailing` is hidden if it does not fit, or with
 * `isTrailingEssential` follows the text. A row with `children` passes a `label`
 * that covers them.
 */
const CheckboxRow = ({
  title,
  detail,
  label = joinLabelParts(title, detail),
  trailing,
  isTrailingEssential = false,
  isChecked,
  onPress,
  children,
}) => {
  const { isStacked } = useAppearance();
  const remainingWidth = useRemainingWidth(title) - NON_TEXT_WIDTH;
  const isBoxAbove = remainingWidth < 0;
  const isTrailingBeside = !isStacked && remainingWidth >= TRAILING_WIDTH;

  return (
    <AppPressable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      // Fits a `detail` line, so the row keeps its height when it gains one.
      minHeight={76}
      className={`px-4 py-3 ${isBoxAbove ? 'gap-2' : 'flex-row items-center gap-3.5'}`}
    >
      <Checkbox isChecked={isChecked} />
      <RowText
        title={<FittedTitle text={title} />}
        detail={detail}
        className={isBoxAbove ? '' : 'flex-1'}
      >
        {children}
        {!isTrailingBeside && isTrailingEssential && trailing}
      </RowText>
      {isTrailingBeside && trailing}
    </AppPressable>
  );
};

export default CheckboxRow;
