import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useCurrentDate } from '../../context/ClockContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColumnCount } from '../../hooks/useColumnCount';
import {
  addLocalDays,
  formatFullDate,
  formatLocalDate,
  formatMonthDay,
  listDatesOfMonth,
} from '../../utils/dates';
import Grid from '../Grid';
import Heading from '../Heading';
import IconButton from '../IconButton';
import DayCell from './DayCell';
import PickerModal from './PickerModal';

/** Each cell names its weekday, because seven columns would be too narrow to tap. */
const DatePicker = ({ initialDate, onConfirm, onCancel }) => {
  const { isStacked } = useAppearance();
  const currentDate = useCurrentDate();
  const columnCount = Math.max(3, useColumnCount(64, 5));
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [dates, setDates] = useState(() => listDatesOfMonth(initialDate));
  const monthName = formatLocalDate(dates[0], 'MMMM yyyy');
  const formatSelection = isStacked ? formatMonthDay : formatFullDate;

  useAnnouncement(monthName);

  const showMonthOf = date => setDates(listDatesOfMonth(date));

  return (
    <PickerModal
      title="Choose a day"
      confirmLabel={`Use ${formatSelection(selectedDate, currentDate)}`}
      onConfirm={() => onConfirm(selectedDate)}
      onCancel={onCancel}
    >
      <View className="flex-row items-center gap-1">
        <IconButton
          label="Previous month"
          icon={faChevronLeft}
          debounce="none"
          onPress={() => showMonthOf(addLocalDays(dates[0], -1))}
        />
        <Heading maxScale={1.25} className="flex-1 text-center">
          {monthName}
        </Heading>
        <IconButton
          label="Next month"
          icon={faChevronRight}
          debounce="none"
          onPress={() => showMonthOf(addLocalDays(dates.at(-1), 1))}
        />
      </View>
      <Grid
        role="radiogroup"
        aria-label={monthName}
        columnCount={columnCount}
        gap={8}
      >
        {dates.map(date => (
          <DayCell
            key={date}
            date={date}
            currentDate={currentDate}
            isSelected={date === selectedDate}
            onPress={setSelectedDate}
          />
        ))}
      </Grid>
    </PickerModal>
  );
};

export default DatePicker;
