import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useConfirmDialog } from '../../hooks/useConfirmDialog';
import { useOperation } from '../../hooks/useOperation';
import { hideMessage } from '../../utils/messages';
import { useBusyTask } from './useBusyTask';
import { useEditorExit } from './useEditorExit';
import { useSaveConfirmation } from './useSaveConfirmation';

const DELETE_ERROR_MESSAGE = "Couldn't delete that. Please try again.";

/**
 * Saves, deletes and closes for `RecordFormScreen`. `validateForm()` returns the
 * record to save, or `null`. `editor` is the value of `useEditor`.
 */
export const useEditorActions = ({
  table,
  storedRecord,
  pristineValues,
  saveOperation,
  findSaveWarnings,
  validateForm,
}) => {
  const { accessibility } = useServices();
  const [dialog, openDialog] = useConfirmDialog();
  const { isTaskRunning, runBusyTask, waitForTaskChange } = useBusyTask();
  const [isSaveQueued, setIsSaveQueued] = useState(false);
  const [confirmSave, isChecking] = useSaveConfirmation({
    table,
    storedRecord,
    findSaveWarnings,
    openDialog,
  });
  const [runSave, isWriting] = useOperation(saveOperation);
  const [runDelete, isDeleting] = useOperation(
    deleteOperation => deleteOperation(storedRecord.id),
    DELETE_ERROR_MESSAGE,
  );
  const isSaving = isSaveQueued || isChecking || isWriting;
  const isBusy = isSaving || isDeleting || isTaskRunning;
  const { hasChanges, isClosed, closeEditor } = useEditorExit({
    table,
    pristineValues,
    isBusy,
    openDialog,
  });

  const writeRecord = async record => {
    const { status, value: savedId } = await runSave(record);
    if (status === 'succeeded') {
      closeEditor(savedId);
    }
  };

  const saveForm = () => {
    const record = validateForm();
    if (record) {
      hideMessage();
      confirmSave(record, () => writeRecord(record));
    }
  };

  // After a failed task the editor stays open, so that its message is read.
  const saveFormAfterTask = async () => {
    setIsSaveQueued(true);
    if (await waitForTaskChange()) {
      saveForm();
    }
    setIsSaveQueued(false);
  };

  const handleDelete = async deleteOperation => {
    const { status } = await runDelete(deleteOperation);
    if (status === 'succeeded') {
      accessibility.announce('Deleted');
      closeEditor();
    }
  };

  return {
    editor: { storedRecord, hasChanges, isBusy, runBusyTask, closeEditor },
    dialog,
    isSaving,
    isDeleting,
    isClosed,
    handleSave: isTaskRunning ? saveFormAfterTask : saveForm,
    handleDelete,
  };
};
