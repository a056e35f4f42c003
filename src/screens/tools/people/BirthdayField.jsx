import { faCakeCandles } from '@fortawesome/free-solid-svg-icons/faCakeCandles';
import { useState } from 'react';
import FieldFrame from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import RemovableValue from '../../../components/pickers/RemovableValue';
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
      <RemovableValue
        label={birthday ? `Change birthday, ${text}` : text}
        text={text}
        icon={faCakeCandles}
        removeLabel={birthday && 'Remove birthday'}
        onPress={() => setIsPicking(true)}
        onRemove={() => setValue(null)}
      />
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
