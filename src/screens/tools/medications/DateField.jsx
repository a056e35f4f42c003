import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useState } from 'react';
import { useForm } from 'react-final-form';
import FieldFrame from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import DatePicker from '../../../components/pickers/DatePicker';
import RemovableValue from '../../../components/pickers/RemovableValue';
import { useCurrentDate } from '../../../context/ClockContext';
import {
  formatFullDate,
  formatMonthDay,
  getLatestDate,
} from '../../../utils/dates';

/** While it has no date, its picker opens on today or on a later first day. */
const DateField = ({ name, label, hint, isOptional }) => {
  const form = useForm();
  const currentDate = useCurrentDate();
  const { value: date, setValue: setDate, error } = useFormField(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // "Remove" leaves no room for the weekday.
  const formatDate = isOptional ? formatMonthDay : formatFullDate;
  const text = date ? formatDate(date, currentDate) : 'Choose a day';

  const getInitialDate = () =>
    date ?? getLatestDate(currentDate, form.getState().values.startDate);

  const handleConfirm = nextDate => {
    setDate(nextDate);
    setIsPickerOpen(false);
  };

  return (
    <FieldFrame
      name={name}
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={error}
    >
      <RemovableValue
        label={`${label}: ${text}`}
        text={text}
        icon={faCalendarDays}
        removeLabel={date && isOptional && `Remove the ${label.toLowerCase()}`}
        onPress={() => setIsPickerOpen(true)}
        onRemove={() => setDate(null)}
      />
      {isPickerOpen && (
        <DatePicker
          initialDate={getInitialDate()}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

export default DateField;
