import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

const DeleteRecordButton = ({ label, recordName, onDelete }) => {
  const [isConfirming, setIsConfirming] = useState(false);

  const handleConfirm = () => {
    setIsConfirming(false);
    onDelete();
  };

  return (
    <>
      <Button
        label={label}
        icon={faTrashCan}
        variant="danger"
        className="my-3"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={faTrashCan}
          title={`Delete ${recordName}?\nThis can't be undone.`}
          cancelLabel="Keep"
          confirmLabel="Delete"
          onCancel={() => setIsConfirming(false)}
          onConfirm={handleConfirm}
        />
      )}
    </>
  );
};

export default DeleteRecordButton;
