import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { findRecord } from '../../database/records';
import { RECORD_TYPES } from '../../domain/records';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useQuery } from '../../hooks/useQuery';
import NoticeCard from '../NoticeCard';
import QueryError from '../QueryError';
import Screen from '../Screen';
import ScreenHeader from '../ScreenHeader';
import RecordForm from './RecordForm';

/**
 * The screen that all record editors share. It edits the record of `table` with
 * the route parameter `id`, or a new one that starts with the route parameter
 * `initialValues`. Its fields are the `children`, which can call `useEditor`.
 * Optional props:
 * - `formFields` are field definitions that replace those of `table` or add
 *   values that are not columns.
 * - `getFormValues(record)` returns JSON values that start the form.
 * - `findSaveWarnings(transaction, { record, storedRecord, regionCode })` resolves
 *   a list of `{ title, message, confirmLabel }`, each asked before saving.
 * - `saveOperation(record)` is a thunk creator that resolves the saved id. It
 *   must remove the values that are not columns.
 * - `deleteMessage` follows the question before deleting.
 * - `extraDeleteChoice`, `{ label, operation(id) }`, is a second way to delete.
 */
const RecordEditor = ({ table, title, ...formProps }) => {
  const {
    id = null,
    initialValues = {},
    draftValues,
  } = useRoute().params ?? {};
  const { data, error, retry } = useQuery(findRecord, { table, id });
  // Keeps the first result: a later reload must not reset or remove the form.
  const [record, setRecord] = useState(id ? null : initialValues);
  if (!record && data) {
    setRecord(data);
  }

  const { singular, article } = RECORD_TYPES[table].nouns;
  const defaultTitle = id ? `Edit ${singular}` : `Add ${article} ${singular}`;
  const header = <ScreenHeader title={title ?? defaultTitle} />;
  const deletedMessage =
    !record && data === null ? `This ${singular} has been deleted.` : null;

  useAnnouncement(deletedMessage);

  return record ? (
    <RecordForm
      table={table}
      header={header}
      record={record}
      draftValues={draftValues}
      {...formProps}
    />
  ) : (
    <Screen header={header}>
      {error && <QueryError onRetry={retry} />}
      {deletedMessage && (
        <NoticeCard
          icon={faTrashCan}
          accent="neutral"
          message={deletedMessage}
        />
      )}
    </Screen>
  );
};

export default RecordEditor;
