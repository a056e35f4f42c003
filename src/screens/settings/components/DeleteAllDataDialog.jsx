import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import DoubleConfirmDialog from '../../../components/DoubleConfirmDialog';
import { useAppearance } from '../../../context/AppearanceContext';
import { useOperation } from '../../../hooks/useOperation';
import { deleteAllData } from '../../../operations/deleteAllData';
import { hideMessage, showErrorMessage } from '../../../utils/messages';

const FIRST_STEP_PROPS = {
  title: 'Delete all data?',
  message:
    'This removes everything you saved here, including photos, medication history, game history and settings.',
  confirmLabel: 'Continue',
};

const SECOND_STEP_PROPS_BY_STATUS = {
  idle: {
    title: 'Are you sure?',
    message: "This can't be undone.",
    confirmLabel: 'Delete everything',
  },
  deleting: { title: 'Deleting your data', message: 'This takes a moment.' },
  pending: {
    title: "Couldn't finish deleting",
    message: 'Please try again, or restart your phone.',
    confirmLabel: 'Try again',
  },
};

/** Asks twice, then covers the app until the deletion ends. */
const DeleteAllDataDialog = ({ onClose }) => {
  const { colors } = useAppearance();
  const [runDelete] = useOperation(deleteAllData, null);
  const [status, setStatus] = useState('idle');
  const isCancelable = status === 'idle';

  const handleCancel = () => {
    if (isCancelable) {
      onClose();
    }
  };

  // A success opens the welcome card, which unmounts this dialog.
  const handleDelete = async () => {
    hideMessage();
    setStatus('deleting');
    const { value: deletionStatus } = await runDelete();
    if (deletionStatus === 'pending') {
      setStatus('pending');
    } else if (deletionStatus !== 'deleted') {
      onClose();
      showErrorMessage("Couldn't finish deleting. Please try again.");
    }
  };

  return (
    <DoubleConfirmDialog
      icon={faTrashCan}
      firstStepProps={FIRST_STEP_PROPS}
      secondStepProps={SECOND_STEP_PROPS_BY_STATUS[status]}
      cancelLabel={isCancelable && 'Keep my data'}
      onCancel={handleCancel}
      onConfirm={handleDelete}
    >
      {status === 'deleting' && (
        <ActivityIndicator aria-hidden size="large" color={colors.danger} />
      )}
    </DoubleConfirmDialog>
  );
};

export default DeleteAllDataDialog;
