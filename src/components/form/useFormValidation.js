import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-final-form';
import { useServices } from '../../context/ServicesContext';

/**
 * `validateForm()` returns the record that `parseValues` makes of the form. If a
 * field is invalid, it shows and announces the error and returns `null`. The form
 * passes `screenRef` to its `Screen` and `fieldElements` to `FieldElementsContext`.
 */
export const useFormValidation = parseValues => {
  const form = useForm();
  const { accessibility } = useServices();
  const [fieldElements] = useState(() => new Map());
  const [scrollRequest, setScrollRequest] = useState(null);
  const screenRef = useRef(null);

  // Scrolls after the render that adds the error message under the field.
  useEffect(() => {
    if (scrollRequest) {
      screenRef.current.revealElement(fieldElements.get(scrollRequest.name));
    }
  }, [scrollRequest, fieldElements]);

  const validateForm = () => {
    const { record, errors } = parseValues(form.getState().values);
    const [firstError] = Object.entries(errors);
    if (!firstError) {
      return record;
    }
    const [name, message] = firstError;
    // A failed submission makes each field show its error.
    form.submit();
    setScrollRequest({ name });
    accessibility.announce(message);
    return null;
  };

  return { validateForm, screenRef, fieldElements };
};
