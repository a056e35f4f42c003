import { useField } from 'react-final-form';

// The default parser turns '' into `undefined`, which would count as a change.
const keepValue = value => value;

/** Returns a field's value, its setter and, after a failed Save, its error. */
export const useFormField = name => {
  const { input, meta } = useField(name, { parse: keepValue, allowNull: true });

  return {
    value: input.value,
    setValue: input.onChange,
    error: meta.submitFailed ? meta.error : undefined,
  };
};
