import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAppearance } from '../context/AppearanceContext';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { joinLabelParts } from '../utils/text';
import AppPressable from './AppPressable';
import DetailText from './DetailText';
import RowText from './RowText';

const MAX_THUMB_OFFSET = 26;

/** A switch whose whole row is the target. Without `canStack` it stays beside its title. */
const SwitchRow = ({ title, detail, canStack = true, value, onChange }) => {
  const { isStacked, isReduceMotionEnabled } = useAppearance();
  const isColumn = canStack && isStacked;
  const targetOffset = value ? MAX_THUMB_OFFSET : 0;
  const offset = useAnimatedNumber(targetOffset, 'tick');
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isReduceMotionEnabled ? targetOffset : offset.get() },
    ],
  }));

  return (
    <AppPressable
      role="switch"
      label={joinLabelParts(title, detail)}
      aria-checked={value}
      onPress={() => onChange(!value)}
      minHeight={72}
      className={`gap-2.5 px-4 py-3.5 ${isColumn ? '' : 'flex-row items-center'}`}
    >
      <RowText
        title={title}
        detail={detail}
        className={isColumn ? '' : 'flex-1'}
      />
      <View
        className={`items-center gap-2.5 ${isColumn ? 'flex-row-reverse justify-end' : 'flex-row'}`}
      >
        <DetailText weight="bold">{value ? 'On' : 'Off'}</DetailText>
        <View
          className={`w-16 items-start rounded-full p-1 ${value ? 'bg-primary' : 'bg-switch-off'}`}
        >
          <Animated.View style={thumbStyle}>
            <View className="h-[30px] w-[30px] rounded-full bg-surface" />
          </Animated.View>
        </View>
      </View>
    </AppPressable>
  );
};

export default SwitchRow;
