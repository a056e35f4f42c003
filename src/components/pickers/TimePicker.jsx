import { useState } from 'react';
import { View } from 'react-native';
import {
  chooseMeridiem,
  createTimeEntry,
  getMeridiem,
  parseTimeEntry,
  stepHour,
  stepMinute,
} from '../../domain/timeEntry';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatTime, getDayPeriod } from '../../utils/times';
import AppText from '../AppText';
import Button from '../Button';
import ChoiceGroup from '../ChoiceGroup';
import Dialog from '../Dialog';
import FieldError from '../form/FieldError';
import StepperField from './StepperField';

const MERIDIEM_OPTIONS = [
  { value: 'AM', label: 'AM' },
  { value: 'PM', label: 'PM' },
];

const PERIOD_TEXTS = {
  morning: 'in the morning',
  afternoon: 'in the afternoon',
  evening: 'in the evening',
  night: 'at night',
};

const describeTime = time =>
  ({ '00:00': 'midnight', '12:00': 'noon' })[time] ??
  PERIOD_TEXTS[getDayPeriod(time)];

const TimePicker = ({ initialTime, onConfirm, onCancel }) => {
  const [entry, setEntry] = useState(() => createTimeEntry(initialTime));
  const { value: time, error } = parseTimeEntry(entry);

  useAnnouncement(error ?? formatTime(time));

  const handleConfirm = () => {
    if (time) {
      onConfirm(time);
    }
  };

  return (
    <Dialog title="Choose a time" onClose={onCancel}>
      <View className="min-h-[88px] justify-center rounded-[20px] bg-blue-tint px-3 py-2">
        <AppText variant="title" color="blue" className="text-center">
          {time ? formatTime(time) : '--:--'}
        </AppText>
        <AppText color="blue" maxScale={1.4} className="text-center">
          {time ? describeTime(time) : 'no time yet'}
        </AppText>
      </View>
      <StepperField
        label="Hour"
        text={entry.hourText}
        onChangeText={hourText => setEntry({ ...entry, hourText })}
        onStep={direction => setEntry(stepHour(entry, direction))}
      />
      <StepperField
        label="Minute"
        text={entry.minuteText}
        onChangeText={minuteText => setEntry({ ...entry, minuteText })}
        onStep={direction => setEntry(stepMinute(entry, direction))}
      />
      {error && <FieldError message={error} />}
      <ChoiceGroup
        label="AM or PM"
        options={MERIDIEM_OPTIONS}
        value={getMeridiem(entry)}
        minColumnWidth={70}
        onChange={meridiem => setEntry(chooseMeridiem(entry, meridiem))}
      />
      <Button
        label="Use this time"
        debounce="confirm"
        onPress={handleConfirm}
      />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
};

export default TimePicker;
