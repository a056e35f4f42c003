import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppearance } from '../context/AppearanceContext';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { joinLabelParts } from '../utils/text';
import AppPressable from './AppPressable';
import Icon from './Icon';
import RowText from './RowText';

const CHECK_SIZE = 26;

// The row's padding and border, the box and the gap after it.
const NON_TEXT_WIDTH = 94;
// An upper estimate of the mean letter width of bold body text at scale 1.
const LETTER_WIDTH = 11.5;
// Leaves room for the words that a tick adds, so that a tick moves no box.
const MIN_WORD_LENGTH = 9;

const getLongestWordLength = text =>
  Math.max(MIN_WORD_LENGTH, ...text.split(' ').map(word => word.length));

/**
 * A checkbox whose whole row is the target. The box stays beside `title` while
 * its longest word fits. `trailing` is decorative. A row with `children` passes
 * a `label` that covers them.
 */
const CheckboxRow = ({
  title,
  detail,
  label = joinLabelParts(title, detail),
  trailing,
  isChecked,
  onPress,
  children,
}) => {
  const { contentWidth, textScale, isStacked, isReduceMotionEnabled } =
    useAppearance();
  const isBoxAbove =
    getLongestWordLength(title) * LETTER_WIDTH * textScale >
    contentWidth - NON_TEXT_WIDTH;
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
      minHeight={80}
      className={`px-4 py-3.5 ${isBoxAbove ? 'gap-2' : 'flex-row items-center gap-3.5'}`}
    >
      <View
        className={`h-11 w-11 justify-center rounded-[14px] border-[3px] pl-1.5 ${isChecked ? 'border-primary bg-primary' : 'border-outline bg-surface'}`}
      >
        <Animated.View style={checkStyle}>
          <View style={{ width: CHECK_SIZE }}>
            <Icon icon={faCheck} color="on-primary" size={CHECK_SIZE} />
          </View>
        </Animated.View>
      </View>
      <RowText
        title={title}
        detail={detail}
        className={isBoxAbove ? '' : 'flex-1'}
      >
        {children}
      </RowText>
      {!isStacked && trailing}
    </AppPressable>
  );
};

export default CheckboxRow;
