import ChoiceField from '../../../components/form/ChoiceField';

const OPTIONS = [
  { value: 'daily', label: 'Every day' },
  { value: 'weekly', label: 'Certain days' },
  { value: 'interval', label: 'Every few days' },
  { value: 'monthly', label: 'Once a month' },
  { value: 'asNeeded', label: 'As needed' },
];

const FrequencyField = () => (
  <ChoiceField name="frequency" label="How often?" options={OPTIONS} />
);

export default FrequencyField;
