import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { usePagedQuery } from '../../../hooks/usePagedQuery';

/**
 * A tool's list in its loading, error, empty and filled states.
 * `renderRecord(record, openEditor)` returns a card's content.
 * `listHeader` precedes the rows of a filled list.
 */
const RecordList = ({
  tool,
  query,
  editorRoute,
  emptyMessage,
  listHeader,
  renderRecord,
}) => {
  const navigation = useNavigation();
  const { data: records, error, retry, loadMore } = usePagedQuery(query);
  const header = <ScreenHeader title={tool.title} />;
  const addButton = (
    <Button
      label="Add"
      icon={faPlus}
      onPress={() => navigation.navigate(editorRoute)}
    />
  );

  if (!records) {
    return (
      <Screen header={header}>{error && <QueryError onRetry={retry} />}</Screen>
    );
  }
  if (records.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          picture={tool.picture}
          accent={tool.accent}
          message={emptyMessage}
        >
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      footer={addButton}
      listHeader={listHeader}
      items={records}
      onEndReached={() => loadMore(records.length)}
      renderItem={record => (
        <Card>
          {renderRecord(record, () =>
            navigation.navigate(editorRoute, { id: record.id }),
          )}
        </Card>
      )}
    />
  );
};

export default RecordList;
