import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import Button from '../../../components/Button';
import DoubleConfirmDialog from '../../../components/DoubleConfirmDialog';
import { useOperation } from '../../../hooks/useOperation';
import { deleteAllData } from '../../../operations/deleteAllData';

const QUESTIONS = [
  {
    title: 'Delete all data?',
    message:
      'This removes everything you saved here, including photos, game history and settings.',
    confirmLabel: 'Continue',
  },
  {
    title: 'Are you sure?',
    message: "This can't be undone.",
    confirmLabel: 'Delete everything',
  },
];

const DeleteAllDataButton = () => {
  const [runDelete, isDeleting] = useOperation(
    deleteAllData,
    "Couldn't finish deleting. Please try again.",
  );
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    setIsConfirming(false);
    runDelete();
  };

  return (
    <>
      <Button
        label="Delete all data"
        icon={faTrashCan}
        variant="danger"
        isBusy={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DoubleConfirmDialog
          icon={faTrashCan}
          questions={QUESTIONS}
          cancelLabel="Keep my data"
          onCancel={() => setIsConfirming(false)}
          onConfirm={handleConfirm}
        />
      )}
    </>
  );
};

export default DeleteAllDataButton;
