import { useEffect } from 'react';
import { useForm } from 'react-final-form';

const ignoreFieldState = () => {};

/**
 * Keeps each value of the form while its control mounts and
 * unmounts. React Final Form resets an unregistered field when a control mounts.
 */
export const usePersistentFields = () => {
  const form = useForm();

  useEffect(() => {
    const unregisterFunctions = Object.keys(form.getState().values).map(name =>
      form.registerField(name, ignoreFieldState, {}),
    );
    return () =>
      unregisterFunctions.forEach(unregisterField => unregisterField());
  }, [form]);
};
