import { useEffect } from 'react';
import { useForm } from 'react-final-form';

const ignoreFieldState = () => {};

/**
 * Keeps the values of the constant `fieldNames` while their controls mount and
 * unmount. React Final Form resets an unregistered field when a control mounts.
 */
export const usePersistentFields = fieldNames => {
  const form = useForm();

  useEffect(() => {
    const unregisterFunctions = fieldNames.map(name =>
      form.registerField(name, ignoreFieldState, {}),
    );
    return () =>
      unregisterFunctions.forEach(unregisterField => unregisterField());
  }, [form, fieldNames]);
};
