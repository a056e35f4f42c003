import { memo } from 'react';
import { View } from 'react-native';
import AppPressable from '../../components/AppPressable';
import Picture from '../../components/Picture';
import { joinLabelParts } from '../../utils/text';
import CheckBadge from '../common/CheckBadge';
import { describeCell } from './describeCell';

/**
 * A square of the quilt. Its `patch` is always mounted, so a press changes only
 * an opacity. `isMarked` shows that the player chose it.
 */
const PatternCell = ({
  index,
  gridSize,
  size,
  patch,
  isFilled,
  isMarked,
  disabled,
  onPress,
}) => (
  <AppPressable
    label={joinLabelParts(
      describeCell(index, gridSize),
      isFilled ? 'filled' : 'empty',
      isMarked && 'your answer',
    )}
    debounce="cell"
    disabled={disabled}
    onPress={() => onPress(index)}
  >
    <View className="absolute inset-0 items-center justify-center rounded-[11px] border-2 border-piece-outline bg-piece-inset">
      {isMarked && !isFilled && (
        <View className="h-5 w-5 rounded-full bg-piece-outline" />
      )}
    </View>
    <View
      className={`overflow-hidden rounded-[10px] ${isFilled ? '' : 'opacity-0'}`}
    >
      <Picture source={patch} size={size} />
    </View>
    {isMarked && isFilled && <CheckBadge size={Math.round(size / 2)} />}
  </AppPressable>
);

export default memo(PatternCell);
