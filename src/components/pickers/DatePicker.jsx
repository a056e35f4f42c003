import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useState } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useCurrentDate } from '../../context/ClockContext';
import { useAccessibilityFocus } from '../../hooks/useAccessibilityFocus';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColumnCount } from '../../hooks/useColumnCount';
import {
  addLocalDays,
  formatFullDate,
  formatLocalDate,
  formatMonthDay,
  listDatesOfMonth,
} from '../../utils/dates';
import AppModal from '../AppModal';
import BackHeader from '../BackHeader';
import Button from '../Button';
import Grid from '../Grid';
import Heading from '../Heading';
import IconButton from '../IconButton';
import Screen from '../Screen';
import DayCell from './DayCell';

const TITLE = 'Choose a day';

/** Each cell names its weekday, because seven columns would be too narrow to tap. */
const DatePicker = ({ initialDate, onConfirm, onCancel }) => {
  const { isStacked } = useAppearance();
  const currentDate = useCurrentDate();
  const titleRef = useAccessibilityFocus();
  const columnCount = Math.max(3, useColumnCount(64, 5));
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const [dates, setDates] = useState(() => listDatesOfMonth(initialDate));
  const monthName = formatLocalDate(dates[0], 'MMMM yyyy');
  const formatSelection = isStacked ? formatMonthDay : formatFullDate;

  useAnnouncement(monthName);

  const showMonthOf = date => setDates(listDatesOfMonth(date));

  return (
    <AppModal label={TITLE} className="bg-page" onClose={onCancel}>
      <Screen
        header={
          <BackHeader title={TITLE} titleRef={titleRef} onBack={onCancel} />
        }
        footer={
          <Button
            label={`Use ${formatSelection(selectedDate, currentDate)}`}
            debounce="confirm"
            onPress={() => onConfirm(selectedDate)}
          />
        }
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
      </Screen>
    </AppModal>
  );
};

export default DatePicker;
