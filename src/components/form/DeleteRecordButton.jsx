import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { RECORD_TYPES } from '../../domain/records';
import { useConfirmDialog } from '../../hooks/useConfirmDialog';
import { deleteRecord } from '../../operations/records';
import Button from '../Button';

/** Asks, then calls `onDelete` with the chosen thunk creator, which takes the id. */
const DeleteRecordButton = ({
  table,
  record,
  message,
  extraChoice,
  onDelete,
}) => {
  const [dialog, openDialog] = useConfirmDialog();
  const { nouns, nameField } = RECORD_TYPES[table];

  const handlePress = () =>
    openDialog({
      icon: faTrashCan,
      title: `Delete ${record[nameField]}?\nThis can't be undone.`,
      message,
      cancelLabel: 'Keep',
      confirmLabel: 'Delete',
      extraConfirmLabel: extraChoice?.label,
      onConfirm: () => onDelete(id => deleteRecord(table, id)),
      onExtraConfirm: () => onDelete(extraChoice.operation),
    });

  return (
    <>
      <Button
        label={`Delete this ${nouns.singular}`}
        icon={faTrashCan}
        variant="danger"
        className="my-3"
        onPress={handlePress}
      />
      {dialog}
    </>
  );
};

export default DeleteRecordButton;
