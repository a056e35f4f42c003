import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppearance } from '../context/AppearanceContext';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useRemainingWidth } from '../hooks/useRemainingWidth';
import { joinLabelParts } from '../utils/text';
import AppPressable from './AppPressable';
import FittedTitle from './FittedTitle';
import Icon from './Icon';
import RowText from './RowText';

const CHECK_SIZE = 26;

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
  const { isStacked, isReduceMotionEnabled } = useAppearance();
  const remainingWidth = useRemainingWidth(title) - NON_TEXT_WIDTH;
  const isBoxAbove = remainingWidth < 0;
  const isTrailingBeside = !isStacked && remainingWidth >= TRAILING_WIDTH;
  const progress = useAnimatedNumber(isChecked ? 1 : 0, 'tick');
  const checkStyle = useAnimatedStyle(() => ({
    overflow: 'hidden',
    opacity: progress.get(),
    width: CHECK_SIZE * (isReduceMotionEnabled ? 1 : progress.get()),
  }));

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
      <View
        className={`mt-1 h-11 w-11 justify-center self-start rounded-[14px] border-[3px] pl-1.5 ${isChecked ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
      >
        <Animated.View style={checkStyle}>
          <View style={{ width: CHECK_SIZE }}>
            <Icon icon={faCheck} color="on-primary" size={CHECK_SIZE} />
          </View>
        </Animated.View>
      </View>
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
