import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Form } from 'react-final-form';
import { useServices } from '../../context/ServicesContext';
import { parseRecord } from '../../domain/fieldRules';
import { useOperation } from '../../hooks/useOperation';
import { hideMessage } from '../../utils/messages';
import Button from '../Button';
import Screen from '../Screen';
import DeleteRecordButton from './DeleteRecordButton';
import { FieldElementsContext } from './FieldElementsContext';
import UnsavedChangesGuard from './UnsavedChangesGuard';

const DELETE_ERROR_MESSAGE = "Couldn't delete that. Please try again.";

/** The form of `RecordEditor`, which documents the props. */
const RecordForm = ({
  header,
  record,
  rules,
  nameField,
  deleteLabel,
  saveOperation,
  deleteOperation,
  children,
}) => {
  const navigation = useNavigation();
  const { accessibility } = useServices();
  const [saveRecord] = useOperation(saveOperation);
  const [deleteRecord] = useOperation(deleteOperation, DELETE_ERROR_MESSAGE);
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

  const finishOnSuccess = ({ isSuccess }, announcement) => {
    if (isSuccess) {
      hideMessage();
      accessibility.announce(announcement);
      setIsFinished(true);
    }
  };

  const handleSubmit = async values => {
    const { record: fields } = parseRecord(rules, values);
    finishOnSuccess(await saveRecord({ ...values, ...fields }), 'Saved');
  };

  const handleDelete = async () =>
    finishOnSuccess(await deleteRecord(record.id), 'Deleted');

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
      initialValues={record}
      validate={values => parseRecord(rules, values).errors}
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
          {record.id && (
            <DeleteRecordButton
              label={deleteLabel}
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
