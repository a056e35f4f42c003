import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Form } from 'react-final-form';
import { useServices } from '../../context/ServicesContext';
import { RECORD_TYPES } from '../../domain/records';
import {
  createFormValues,
  parseFormValues,
} from '../../domain/records/formValues';
import { useOperation } from '../../hooks/useOperation';
import { deleteRecord, saveRecord } from '../../operations/records';
import { hideMessage } from '../../utils/messages';
import Button from '../Button';
import Screen from '../Screen';
import DeleteRecordButton from './DeleteRecordButton';
import { FieldElementsContext } from './FieldElementsContext';
import UnsavedChangesGuard from './UnsavedChangesGuard';

const DELETE_ERROR_MESSAGE = "Couldn't delete that. Please try again.";

/**
 * The form of `RecordEditor`. Its controls are the `children`. Optional props:
 * - `formFields` are field definitions that replace those of `table` or add
 *   values that are not columns.
 * - `saveOperation(record)` is a thunk creator that resolves the saved id. It
 *   must remove the values that are not columns.
 */
const RecordForm = ({
  table,
  header,
  record,
  formFields,
  saveOperation = values => saveRecord(table, values),
  children,
}) => {
  const { nouns, nameField } = RECORD_TYPES[table];
  const fields = { ...RECORD_TYPES[table].fields, ...formFields };
  const [initialValues] = useState(() => createFormValues(fields, record));
  const navigation = useNavigation();
  const { accessibility, locale } = useServices();
  const [runSave] = useOperation(saveOperation);
  const [runDelete] = useOperation(deleteRecord, DELETE_ERROR_MESSAGE);
  const [fieldElements] = useState(() => new Map());
  const [isFinished, setIsFinished] = useState(false);
  const [scrollRequest, setScrollRequest] = useState(null);
  const screenRef = useRef(null);

  // Scrolls after the render that adds the error message under the field.
  useEffect(() => {
    if (scrollRequest) {
      screenRef.current.scrollToElement(fieldElements.get(scrollRequest.field));
    }
  }, [scrollRequest, fieldElements]);

  // Leaves after the render that turns off the unsaved-changes guard.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  const parseValues = values =>
    parseFormValues(fields, values, locale.getRegionCode());

  const finishOnSuccess = ({ status }, announcement) => {
    if (status === 'succeeded') {
      hideMessage();
      accessibility.announce(announcement);
      setIsFinished(true);
    }
  };

  const handleSubmit = async values => {
    finishOnSuccess(
      await runSave({ ...parseValues(values).record, id: record.id }),
      'Saved',
    );
  };

  const handleDelete = async () =>
    finishOnSuccess(await runDelete(table, record.id), 'Deleted');

  const handleSavePress = form => {
    const [firstError] = Object.entries(form.getState().errors);
    if (firstError) {
      const [field, message] = firstError;
      setScrollRequest({ field });
      accessibility.announce(message);
    }
    if (!isFinished) {
      form.submit();
    }
  };

  return (
    <Form
      initialValues={initialValues}
      validate={values => parseValues(values).errors}
      subscription={{ dirty: true }}
      onSubmit={handleSubmit}
    >
      {({ form, dirty }) => (
        <Screen
          ref={screenRef}
          header={header}
          footer={<Button label="Save" onPress={() => handleSavePress(form)} />}
        >
          <FieldElementsContext value={fieldElements}>
            {children}
          </FieldElementsContext>
          {record.id && nameField && (
            <DeleteRecordButton
              label={`Delete this ${nouns.singular}`}
              recordName={record[nameField]}
              onDelete={handleDelete}
            />
          )}
          <UnsavedChangesGuard hasChanges={dirty && !isFinished} />
        </Screen>
      )}
    </Form>
  );
};

export default RecordForm;
