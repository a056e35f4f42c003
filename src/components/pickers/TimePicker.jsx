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
import {
  DAY_PERIOD_PHRASES,
  formatTime,
  getDayPeriod,
} from '../../utils/times';
import AppText from '../AppText';
import ChoiceGroup from '../ChoiceGroup';
import FieldError from '../form/FieldError';
import PickerModal from './PickerModal';
import StepperField from './StepperField';

const MERIDIEM_OPTIONS = [
  { value: 'AM', label: 'AM' },
  { value: 'PM', label: 'PM' },
];

const describeTime = time =>
  ({ '00:00': 'midnight', '12:00': 'noon' })[time] ??
  DAY_PERIOD_PHRASES[getDayPeriod(time)];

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
    <PickerModal
      title="Choose a time"
      // With large text, AM or PM can be out of view.
      confirmLabel={`Use ${time ? formatTime(time) : 'this time'}`}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    >
      <View className="max-h-44 grow justify-center rounded-3xl bg-blue-tint px-3 py-1">
        <AppText variant="display" color="blue" className="text-center">
          {time ? formatTime(time) : '--:--'}
        </AppText>
        <AppText variant="notice" color="blue" className="text-center">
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
    </PickerModal>
  );
};

export default TimePicker;
