import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import FieldFrame from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import PickerButton from '../../../components/pickers/PickerButton';
import TimePicker from '../../../components/pickers/TimePicker';
import { formatTime } from '../../../utils/times';

const SUGGESTED_TIMES = ['08:00', '18:00', '12:00', '21:00'];

const TimesField = () => {
  const { value: times, setValue: setTimes, error } = useFormField('times');
  // While the picker is open: `{ initialTime }`, plus `replacedTime` for an edit.
  const [picker, setPicker] = useState(null);

  const excludeTime = excludedTime =>
    times.filter(time => time !== excludedTime);

  const handleAdd = () =>
    setPicker({
      initialTime:
        SUGGESTED_TIMES.find(time => !times.includes(time)) ??
        SUGGESTED_TIMES[0],
    });

  const handleConfirm = time => {
    setTimes([...new Set([...excludeTime(picker.replacedTime), time])].sort());
    setPicker(null);
  };

  return (
    <FieldFrame name="times" label="Times" isOptional error={error}>
      {times.map(time => (
        <View
          key={time}
          className="flex-row flex-wrap items-center justify-end gap-1"
        >
          <PickerButton
            label={`Change ${formatTime(time)}`}
            text={formatTime(time)}
            icon={faClock}
            className="grow"
            onPress={() => setPicker({ initialTime: time, replacedTime: time })}
          />
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${formatTime(time)}`}
            variant="link"
            isSmall
            onPress={() => setTimes(excludeTime(time))}
          />
        </View>
      ))}
      <Button
        label="Add a time"
        icon={faPlus}
        variant="tinted"
        isSmall
        onPress={handleAdd}
      />
      {picker && (
        <TimePicker
          initialTime={picker.initialTime}
          onConfirm={handleConfirm}
          onCancel={() => setPicker(null)}
        />
      )}
    </FieldFrame>
  );
};

export default TimesField;
