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

/** A checkbox whose whole row is the target. `trailing` is decorative. */
const CheckboxRow = ({ title, detail, trailing, isChecked, onPress }) => {
  const { isStacked, isCompact, isReduceMotionEnabled } = useAppearance();
  const progress = useAnimatedNumber(isChecked ? 1 : 0, 'tick');
  const checkStyle = useAnimatedStyle(() => ({
    overflow: 'hidden',
    opacity: progress.get(),
    width: CHECK_SIZE * (isReduceMotionEnabled ? 1 : progress.get()),
  }));

  return (
    <AppPressable
      role="checkbox"
      label={joinLabelParts(title, detail)}
      aria-checked={isChecked}
      onPress={onPress}
      // Fits a `detail` line, so the row keeps its height when it gains one.
      minHeight={80}
      className={`px-4 py-3.5 ${isCompact ? 'gap-2' : 'flex-row items-center gap-3.5'}`}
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
        className={isCompact ? '' : 'flex-1'}
      />
      {!isStacked && trailing}
    </AppPressable>
  );
};

export default CheckboxRow;
