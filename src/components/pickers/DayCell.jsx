import { formatFullDate, formatLocalDate } from '../../utils/dates';
import { joinLabelParts } from '../../utils/text';
import AppPressable from '../AppPressable';
import AppText from '../AppText';

const getAppearance = (isSelected, isToday) => {
  if (isSelected) {
    return { className: 'border-primary bg-primary', color: 'on-primary' };
  }
  return isToday
    ? { className: 'border-primary bg-primary-tint', color: 'primary' }
    : { className: 'border-outline bg-surface', color: 'foreground' };
};

const DayCell = ({ date, currentDate, isSelected, onPress }) => {
  const isToday = date === currentDate;
  const { className, color } = getAppearance(isSelected, isToday);

  return (
    <AppPressable
      role="radio"
      label={joinLabelParts(
        isToday && 'Today',
        formatFullDate(date, currentDate),
      )}
      aria-checked={isSelected}
      onPress={() => onPress(date)}
      className={`items-center rounded-[18px] border-2 py-0.5 ${className}`}
    >
      <AppText variant="detail" color={color} maxScale={1.7}>
        {isToday ? 'Today' : formatLocalDate(date, 'EEE')}
      </AppText>
      <AppText variant="heading" color={color}>
        {formatLocalDate(date, 'd')}
      </AppText>
    </AppPressable>
  );
};

export default DayCell;
