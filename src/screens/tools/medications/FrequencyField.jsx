import FieldFrame from '../../../components/form/FieldFrame';
import { useFormField } from '../../../components/form/useFormField';
import TwoColumnChoice from '../../../components/TwoColumnChoice';

const LABEL = 'How often?';

const OPTIONS = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekly', label: 'Certain days' },
  { value: 'interval', label: 'Every few days' },
  { value: 'monthly', label: 'Once a month' },
  { value: 'asNeeded', label: 'As needed' },
];

const FrequencyField = () => {
  const { value, setValue, error } = useFormField('frequency');

  return (
    <FieldFrame name="frequency" label={LABEL} error={error}>
      <TwoColumnChoice
        label={LABEL}
        options={OPTIONS}
        value={value}
        onChange={setValue}
      />
    </FieldFrame>
  );
};

export default FrequencyField;
