import { useState } from 'react';
import ConfirmDialog from '../components/ConfirmDialog';

/**
 * Returns `[dialog, openDialog]`: an element to render, or `null`, and a function
 * that takes the props of a `ConfirmDialog` without `onCancel`. The dialog keeps
 * those props, so it does what it asked about even if the data changes.
 */
export const useConfirmDialog = () => {
  const [dialogProps, setDialogProps] = useState(null);

  const closeDialog = () => setDialogProps(null);

  const createHandler = handlerName => () => {
    closeDialog();
    dialogProps[handlerName]();
  };

  const dialog = dialogProps && (
    <ConfirmDialog
      {...dialogProps}
      onConfirm={createHandler('onConfirm')}
      onExtraConfirm={createHandler('onExtraConfirm')}
      onCancel={closeDialog}
    />
  );

  return [dialog, setDialogProps];
};
