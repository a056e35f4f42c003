import Button from './Button';
import Dialog from './Dialog';

/**
 * Asks before an action. The safe choice, `cancelLabel`, is the prominent one.
 * `isConfirmFirst` swaps the two buttons, for a second confirmation.
 */
const ConfirmDialog = ({
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isConfirmFirst = false,
  onConfirm,
  onCancel,
  ...dialogProps
}) => {
  const confirmButton = (
    <Button
      label={confirmLabel}
      variant={isDestructive ? 'danger' : 'secondary'}
      onPress={onConfirm}
    />
  );

  return (
    <Dialog
      accent={isDestructive ? 'danger' : 'amber'}
      onClose={onCancel}
      {...dialogProps}
    >
      {isConfirmFirst && confirmButton}
      <Button label={cancelLabel} onPress={onCancel} />
      {!isConfirmFirst && confirmButton}
    </Dialog>
  );
};

export default ConfirmDialog;
