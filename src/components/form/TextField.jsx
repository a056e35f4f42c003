import AppTextInput from '../AppTextInput';
import FieldFrame from './FieldFrame';
import { useFormField } from './useFormField';

/** A text field. It has no `maxLength`, which would cut pasted text silently. */
const TextField = ({
  name,
  label,
  hint,
  isOptional,
  multiline = false,
  ...inputProps
}) => {
  const { value, setValue, error } = useFormField(name);

  return (
    <FieldFrame
      name={name}
      label={label}
      hint={hint}
      isOptional={isOptional}
      error={error}
    >
      <AppTextInput
        label={label}
        value={value}
        onChangeText={setValue}
        hasError={Boolean(error)}
        multiline={multiline}
        autoComplete="off"
        className={multiline ? 'max-h-72 min-h-36' : ''}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default TextField;
