import { faCakeCandles } from '@fortawesome/free-solid-svg-icons/faCakeCandles';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import FieldFrame from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import PickerButton from '../../../components/pickers/PickerButton';
import { useServices } from '../../../context/ServicesContext';
import { formatAnnualDate } from '../../../utils/monthDays';
import BirthdayPicker from './BirthdayPicker';

const BirthdayField = () => {
  const { accessibility } = useServices();
  const { value: birthday, setValue, error } = useFormField('birthday');
  const [isPicking, setIsPicking] = useState(false);
  const text = birthday ? formatAnnualDate(birthday) : 'Add a birthday';

  const handleConfirm = monthDay => {
    setValue(monthDay);
    setIsPicking(false);
    accessibility.announce(`Birthday, ${formatAnnualDate(monthDay)}`);
  };

  return (
    <FieldFrame name="birthday" label="Birthday" isOptional error={error}>
      <View className="flex-row flex-wrap gap-2">
        <PickerButton
          label={birthday ? `Change birthday, ${text}` : text}
          text={text}
          icon={faCakeCandles}
          className="max-w-full grow"
          onPress={() => setIsPicking(true)}
        />
        {birthday && (
          <Button
            label="Remove"
            accessibilityLabel="Remove birthday"
            variant="link"
            isSmall
            onPress={() => setValue(null)}
          />
        )}
      </View>
      {isPicking && (
        <BirthdayPicker
          birthday={birthday}
          onConfirm={handleConfirm}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
};

export default BirthdayField;
