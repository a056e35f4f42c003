import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import { useAppearance } from '../../../context/AppearanceContext';
import { useOperation } from '../../../hooks/useOperation';
import { deleteAllData } from '../../../operations/deleteAllData';
import { hideMessage, showErrorMessage } from '../../../utils/messages';

const STEP_TEXTS = {
  first: {
    title: 'Delete all data?',
    message:
      'This removes everything you saved here, including photos, medication history, game history and settings.',
  },
  second: { title: 'Are you sure?', message: "This can't be undone." },
  deleting: { title: 'Deleting your data', message: 'This takes a moment.' },
  pending: {
    title: "Couldn't finish deleting",
    message: 'Please try again, or restart your phone.',
  },
};

/**
 * Asks twice, then covers the app until the deletion ends. All steps share one
 * `Dialog`, because iOS cannot present a modal while it dismisses another.
 */
const DeleteAllDataDialog = ({ onClose }) => {
  const { colors } = useAppearance();
  const [runDelete] = useOperation(deleteAllData, null);
  const [step, setStep] = useState('first');
  const isCancelable = step === 'first' || step === 'second';

  const handleCancel = () => {
    if (isCancelable) {
      onClose();
    }
  };

  // A success opens the welcome card, which unmounts this dialog.
  const handleDelete = async () => {
    hideMessage();
    setStep('deleting');
    const { value: status } = await runDelete();
    if (status === 'pending') {
      setStep('pending');
    } else if (status !== 'deleted') {
      onClose();
      showErrorMessage("Couldn't finish deleting. Please try again.");
    }
  };

  const renderConfirmButton = (label, onPress) => (
    <Button
      label={label}
      variant="danger"
      debounce="confirm"
      onPress={onPress}
    />
  );

  // The two confirming buttons are on opposite sides of the safe choice.
  return (
    <Dialog
      {...STEP_TEXTS[step]}
      icon={faTrashCan}
      accent="danger"
      onClose={handleCancel}
    >
      {step === 'second' &&
        renderConfirmButton('Delete everything', handleDelete)}
      {isCancelable && <Button label="Keep my data" onPress={handleCancel} />}
      {step === 'first' &&
        renderConfirmButton('Continue', () => setStep('second'))}
      {step === 'deleting' && (
        <ActivityIndicator aria-hidden size="large" color={colors.danger} />
      )}
      {step === 'pending' && (
        <Button label="Try again" onPress={handleDelete} />
      )}
    </Dialog>
  );
};

export default DeleteAllDataDialog;
