import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { useMemo } from 'react';
import CheckboxRow from '../../../components/CheckboxRow';
import Picture from '../../../components/Picture';
import SavedMarker from '../../../components/SavedMarker';
import { ROUTINE_CATEGORY_STYLES } from '../../../constants/routineCategories';
import { useCurrentDateTime } from '../../../context/ClockContext';
import { formatRoutineTicks } from '../../../domain/routine';
import { useOptimisticValue } from '../../../hooks/useOptimisticValue';
import { setRoutineTick } from '../../../operations/routine';
import {
  formatTimestampTime,
  getTimePart,
  getTimestamp,
} from '../../../utils/dates';

/**
 * The checkbox of `item` on `date`. Unticking a medication asks through
 * `openDialog` first, because a lost tick invites a second dose.
 */
const RoutineRow = ({ item, date, openDialog }) => {
  const currentTime = getTimePart(useCurrentDateTime());
  const [tickedAt, changeTickedAt] = useOptimisticValue(
    item.tickedAt,
    setRoutineTick,
  );
  const { category, previousTickedAt } = item;
  // Each formatted time creates an `Intl.DateTimeFormat`, which is slow on Hermes.
  const detail = useMemo(
    () =>
      formatRoutineTicks({ category, tickedAt, previousTickedAt }, currentTime),
    [category, tickedAt, previousTickedAt, currentTime],
  );

  const setTick = isTicked =>
    changeTickedAt(
      isTicked ? getTimestamp() : null,
      { itemId: item.id, date },
      isTicked,
    );

  const handlePress = () => {
    if (tickedAt && category === 'medication') {
      openDialog({
        icon: faPills,
        title: 'Remove the check mark?',
        message: `You checked off “${item.label}” at ${formatTimestampTime(tickedAt)}. If you took it, keep the mark.`,
        cancelLabel: 'Keep it',
        confirmLabel: 'Remove',
        isDestructive: false,
        onConfirm: () => setTick(false),
      });
    } else {
      setTick(tickedAt === null);
    }
  };

  return (
    <SavedMarker id={item.id}>
      <CheckboxRow
        title={item.label}
        detail={detail}
        trailing={
          <Picture
            source={ROUTINE_CATEGORY_STYLES[category].picture}
            size={32}
          />
        }
        isChecked={tickedAt !== null}
        onPress={handlePress}
      />
    </SavedMarker>
  );
};

export default RoutineRow;
