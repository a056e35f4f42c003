import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import Button from '../../../components/Button';
import DeleteAllDataDialog from './DeleteAllDataDialog';

const DeleteAllDataButton = () => {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <Button
        label="Delete all data"
        icon={faTrashCan}
        variant="danger"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <DeleteAllDataDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
};

export default DeleteAllDataButton;
