import { useAppearance } from '../../context/AppearanceContext';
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
  const { isShortScreen } = useAppearance();
  const { value, setValue, error } = useFormField(name);
  // The field must fit between the top of the screen and the keyboard.
  const maxHeightClass = isShortScreen ? 'max-h-48' : 'max-h-60';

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
        className={`${maxHeightClass} ${multiline ? 'min-h-36' : ''}`}
        {...(multiline ? {} : SINGLE_PARAGRAPH_PROPS)}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default TextField;
