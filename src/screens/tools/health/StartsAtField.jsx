import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import FieldFrame from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import DatePicker from '../../../components/pickers/DatePicker';
import PickerButton from '../../../components/pickers/PickerButton';
import TimePicker from '../../../components/pickers/TimePicker';
import { useCurrentDate } from '../../../context/ClockContext';
import { formatFullDate } from '../../../utils/dates';
import { formatTime } from '../../../utils/times';

const INITIAL_TIME = '10:00';

/** Both parts start empty, so that no appointment gets a day nobody chose. */
const StartsAtField = () => {
  const currentDate = useCurrentDate();
  const { value, setValue, error } = useFormField('startsAt');
  const [activePickerType, setActivePickerType] = useState(null);
  const [date, time = ''] = value.split('T');
  const dateText = date ? formatFullDate(date, currentDate) : 'Choose a day';
  const timeText = time ? formatTime(time) : 'Choose a time';

  const closePicker = () => setActivePickerType(null);

  const applyParts = (nextDate, nextTime) => {
    setValue(`${nextDate}T${nextTime}`);
    closePicker();
  };

  return (
    <FieldFrame name="startsAt" label="Day and time" error={error}>
      <PickerButton
        label={date ? `Change ${dateText}` : dateText}
        text={dateText}
        icon={faCalendarDays}
        onPress={() => setActivePickerType('date')}
      />
      <PickerButton
        label={time ? `Change ${timeText}` : timeText}
        text={timeText}
        icon={faClock}
        onPress={() => setActivePickerType('time')}
      />
      {activePickerType === 'date' && (
        <DatePicker
          initialDate={date || currentDate}
          onConfirm={nextDate => applyParts(nextDate, time)}
          onCancel={closePicker}
        />
      )}
      {activePickerType === 'time' && (
        <TimePicker
          initialTime={time || INITIAL_TIME}
          onConfirm={nextTime => applyParts(date, nextTime)}
          onCancel={closePicker}
        />
      )}
    </FieldFrame>
  );
};

export default StartsAtField;
