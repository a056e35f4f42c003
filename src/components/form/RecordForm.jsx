import { useState } from 'react';
import { Form } from 'react-final-form';
import { useServices } from '../../context/ServicesContext';
import { RECORD_TYPES } from '../../domain/records';
import {
  createFormValues,
  parseFormValues,
} from '../../domain/records/formValues';
import InlineNotice from '../InlineNotice';
import RecordFormScreen from './RecordFormScreen';

// `useEditorActions` saves, because a save can wait for a photo or a dialog.
const ignoreSubmit = () => {};

/** Holds the form state of `record`. `draftValues` replace its values. */
const RecordForm = ({
  table,
  record,
  draftValues,
  formFields,
  getFormValues,
  children,
  ...screenProps
}) => {
  const { locale } = useServices();
  const fields = { ...RECORD_TYPES[table].fields, ...formFields };
  const [pristineValues] = useState(() => ({
    ...createFormValues(fields, record),
    ...getFormValues?.(record),
  }));
  const [initialValues] = useState({ ...pristineValues, ...draftValues });

  const parseValues = values => {
    const result = parseFormValues(fields, values, locale.getRegionCode());
    return { ...result, record: { ...result.record, id: record.id } };
  };

  return (
    <Form
      initialValues={initialValues}
      validate={values => parseValues(values).errors}
      subscription={{}}
      onSubmit={ignoreSubmit}
    >
      {() => (
        <RecordFormScreen
          {...screenProps}
          table={table}
          storedRecord={record.id ? record : null}
          pristineValues={pristineValues}
          parseValues={parseValues}
        >
          {draftValues && (
            <InlineNotice message="You were working on this when the app closed. It isn't saved yet." />
          )}
          {children}
        </RecordFormScreen>
      )}
    </Form>
  );
};

export default RecordForm;
