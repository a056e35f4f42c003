import { useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useQuery } from '../../hooks/useQuery';
import QueryError from '../QueryError';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import RecordForm from './RecordForm';

/**
 * The screen that all record editors share. It edits the record with the route
 * parameter `id`, or a new one that starts as `emptyRecord`.
 *
 * - `findRecord(transaction, id)` loads the record.
 * - `rules` validates the fields, which are the `children`.
 * - `saveOperation(record)` and `deleteOperation(id)` are thunk creators.
 * - `nameField` is the field that names the record in the delete question.
 */
const RecordEditor = ({
  addTitle,
  editTitle,
  emptyRecord,
  findRecord,
  ...formProps
}) => {
  const id = useRoute().params?.id;
  const loadRecord = useCallback(
    async transaction => id && findRecord(transaction, id),
    [findRecord, id],
  );
  const { data, error, retry } = useQuery(loadRecord);
  // Keeps the first result: a later reload must not reset or remove the form.
  const [record, setRecord] = useState(id ? null : emptyRecord);
  if (!record && data) {
    setRecord(data);
  }

  const header = <ScreenHeader title={id ? editTitle : addTitle} />;

  return record ? (
    <RecordForm header={header} record={record} {...formProps} />
  ) : (
    <Screen header={header}>{error && <QueryError onRetry={retry} />}</Screen>
  );
};

export default RecordEditor;
