import TwoColumnChoice from '../TwoColumnChoice';
import FieldFrame from './FieldFrame';
import { useFormField } from './useFormField';

/** A form field that holds the `value` of one of `options`. */
const ChoiceField = ({ name, label, options }) => {
  const { value, setValue, error } = useFormField(name);

  return (
    <FieldFrame name={name} label={label} error={error}>
      <TwoColumnChoice
        label={label}
        options={options}
        value={value}
        onChange={setValue}
      />
    </FieldFrame>
  );
};

export default ChoiceField;
