import { View } from 'react-native';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { useCurrentDate } from '../../../context/ClockContext';
import {
  countDaysBetween,
  formatFullDate,
  formatLocalDate,
} from '../../../utils/dates';

const formatDayTitle = (date, currentDate) => {
  if (date === currentDate) {
    return 'Today';
  }
  return countDaysBetween(date, currentDate) === 1
    ? `Yesterday, ${formatLocalDate(date, 'EEEE')}`
    : formatFullDate(date, currentDate);
};

const DayGroup = ({ date, children }) => {
  const currentDate = useCurrentDate();

  return (
    <View className="gap-3">
      <SectionHeader title={formatDayTitle(date, currentDate)} />
      <RowGroup>{children}</RowGroup>
    </View>
  );
};

export default DayGroup;
