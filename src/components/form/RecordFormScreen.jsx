import { InputLockContext } from '../../context/InputLockContext';
import { RECORD_TYPES } from '../../domain/records';
import { saveRecord } from '../../operations/records';
import Button from '../Button';
import Screen from '../Screen';
import DeleteRecordButton from './DeleteRecordButton';
import { FieldElementsContext } from './FieldElementsContext';
import { EditorContext } from './useEditor';
import { useEditorActions } from './useEditorActions';
import { useFormValidation } from './useFormValidation';
import { usePersistentFields } from './usePersistentFields';

const getSaveLabel = (isSaving, isDeleting) => {
  if (isDeleting) {
    return 'Deleting…';
  }
  return isSaving ? 'Saving…' : 'Save';
};

/** The fields in `children`, with the Save and Delete buttons of every editor. */
const RecordFormScreen = ({
  table,
  header,
  storedRecord,
  pristineValues,
  parseValues,
  saveOperation = record => saveRecord(table, record),
  findSaveWarnings,
  deleteMessage,
  extraDeleteChoice,
  children,
}) => {
  const { validateForm, screenRef, fieldElements } =
    useFormValidation(parseValues);
  const {
    editor,
    dialog,
    isSaving,
    isDeleting,
    isClosed,
    handleSave,
    handleDelete,
  } = useEditorActions({
    table,
    storedRecord,
    pristineValues,
    saveOperation,
    findSaveWarnings,
    validateForm,
  });
  usePersistentFields();

  // Save stays unlocked during a photo import, and then waits for the photo.
  const saveButton = (
    <InputLockContext value={isClosed}>
      <Button
        label={getSaveLabel(isSaving, isDeleting)}
        isBusy={isSaving || isDeleting}
        onPress={handleSave}
      />
    </InputLockContext>
  );

  return (
    <InputLockContext value={editor.isBusy || isClosed}>
      <Screen
        ref={screenRef}
        header={header}
        footer={saveButton}
        hasFooterDivider
      >
        <EditorContext value={editor}>
          <FieldElementsContext value={fieldElements}>
            {children}
          </FieldElementsContext>
        </EditorContext>
        {storedRecord && RECORD_TYPES[table].nameField && (
          <DeleteRecordButton
            table={table}
            record={storedRecord}
            message={deleteMessage}
            extraChoice={extraDeleteChoice}
            onDelete={handleDelete}
          />
        )}
        {dialog}
      </Screen>
    </InputLockContext>
  );
};

export default RecordFormScreen;
