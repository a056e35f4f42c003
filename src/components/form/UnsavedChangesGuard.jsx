import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import ConfirmDialog from '../ConfirmDialog';

/** Asks before Back, Android's back or an iOS swipe discards changes. */
const UnsavedChangesGuard = ({ hasChanges }) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    blockedAction && (
      <ConfirmDialog
        icon={faPen}
        title="Leave without saving?"
        message="Your changes will be lost."
        cancelLabel="Keep editing"
        confirmLabel="Leave"
        onCancel={() => setBlockedAction(null)}
        onConfirm={handleDiscard}
      />
    )
  );
};

export default UnsavedChangesGuard;
