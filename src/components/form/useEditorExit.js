import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { usePreventLeave } from '../../hooks/usePreventLeave';
import { endEditing } from '../../operations/editing';
import { useDraft } from './useDraft';

/**
 * Handles every way out of an editor. Back does nothing while `isBusy`, and asks
 * through `openDialog` before it discards changes.
 */
export const useEditorExit = ({
  table,
  pristineValues,
  isBusy,
  openDialog,
}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { accessibility } = useServices();
  const [isClosed, setIsClosed] = useState(false);
  const hasChanges = useDraft({ table, pristineValues, isClosed });

  const confirmDiscard = leaveScreen =>
    openDialog({
      icon: faPen,
      title: 'Leave without saving?',
      message: 'Your changes will be lost.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Leave',
      onConfirm: () => {
        dispatch(endEditing(table));
        leaveScreen();
      },
    });

  usePreventLeave(
    !isClosed && (isBusy || hasChanges),
    isBusy ? undefined : confirmDiscard,
  );

  // Leaves after the render that turns off `usePreventLeave`.
  useEffect(() => {
    if (isClosed) {
      navigation.goBack();
    }
  }, [isClosed, navigation]);

  // An unchanged form can still have imported a photo and removed it again.
  useEffect(() => {
    if (isClosed || isBusy || hasChanges) {
      return undefined;
    }
    return navigation.addListener('beforeRemove', () =>
      dispatch(endEditing(table)),
    );
  }, [dispatch, navigation, table, isClosed, isBusy, hasChanges]);

  const closeEditor = savedId => {
    if (savedId) {
      accessibility.announce('Saved');
    }
    dispatch(endEditing(table, savedId));
    setIsClosed(true);
  };

  return { hasChanges, isClosed, closeEditor };
};
