import AppTextInput from '../AppTextInput';
import FieldFrame from './FieldFrame';
import { useFormField } from './useFormField';

const SINGLE_PARAGRAPH_PROPS = {
  submitBehavior: 'blurAndSubmit',
  enterKeyHint: 'done',
};

/**
 * A text field that wraps and grows, so that large text stays visible. Only a
 * `multiline` field keeps line breaks. It has no `maxLength`, which would cut
 * pasted text silently.
 */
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
        onChangeText={text =>
          setValue(multiline ? text : text.replace(/[\r\n]+/g, ' '))
        }
        hasError={Boolean(error)}
        multiline
        autoComplete="off"
        isTall={multiline}
        {...(multiline ? {} : SINGLE_PARAGRAPH_PROPS)}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default TextField;
