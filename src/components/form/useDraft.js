import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-final-form';
import { useDispatch } from 'react-redux';
import { hasChangedValues } from '../../domain/records/formValues';
import { storeDraft } from '../../operations/drafts';

/**
 * Returns whether the form differs from `pristineValues`. Until `isClosed`, it
 * stores each change as the draft.
 */
export const useDraft = ({ table, pristineValues, isClosed }) => {
  const dispatch = useDispatch();
  const form = useForm();
  const { params } = useRoute();
  const isFocused = useIsFocused();
  const [hasChanges, setHasChanges] = useState(false);

  useEffect(() => {
    if (isClosed || !isFocused) {
      return undefined;
    }
    const routeParams = { ...params, draftValues: undefined };
    return form.subscribe(
      ({ values }) => {
        const isChanged = hasChangedValues(pristineValues, values);
        setHasChanges(isChanged);
        dispatch(storeDraft(isChanged ? { table, routeParams, values } : null));
      },
      { values: true },
    );
  }, [dispatch, form, table, params, pristineValues, isClosed, isFocused]);

  return hasChanges;
};
