import Button from './Button';
import Dialog from './Dialog';

/**
 * Asks before an action, with `children` above the buttons. The safe choice,
 * `cancelLabel`, is the prominent one. `isConfirmFirst` swaps the two buttons,
 * for a second confirmation. `extraConfirmLabel` adds another confirming button.
 * A button without a label is omitted.
 */
const ConfirmDialog = ({
  confirmLabel,
  extraConfirmLabel,
  cancelLabel,
  isDestructive = true,
  isConfirmFirst = false,
  onConfirm,
  onExtraConfirm,
  onCancel,
  children,
  ...dialogProps
}) => {
  const renderConfirmButton = (label, onPress) =>
    label && (
      <Button
        label={label}
        variant={isDestructive ? 'danger' : 'secondary'}
        debounce="confirm"
        onPress={onPress}
      />
    );
  const confirmButton = renderConfirmButton(confirmLabel, onConfirm);

  return (
    <Dialog
      accent={isDestructive ? 'danger' : 'amber'}
      onClose={onCancel}
      {...dialogProps}
    >
      {children}
      {isConfirmFirst && confirmButton}
      {cancelLabel && <Button label={cancelLabel} onPress={onCancel} />}
      {!isConfirmFirst && confirmButton}
      {renderConfirmButton(extraConfirmLabel, onExtraConfirm)}
    </Dialog>
  );
};

export default ConfirmDialog;
