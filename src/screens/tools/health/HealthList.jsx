import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { TOOLS } from '../../../constants/tools';
import SectionChoice from './SectionChoice';

/** A `section` of Health with the `items` from `query`, a value of `useQuery`. */
const HealthList = ({
  section,
  query,
  items,
  hint,
  emptyMessage,
  listFooter,
  addLabel,
  onAdd,
  ...listProps
}) => {
  const header = <ScreenHeader title="Health" />;
  const addButton = (
    <Button
      label="Add"
      accessibilityLabel={addLabel}
      icon={faPlus}
      onPress={onAdd}
    />
  );

  if (items.length === 0) {
    return (
      <Screen header={header}>
        <SectionChoice section={section} />
        {query.error && <QueryError onRetry={query.retry} />}
        {query.data && (
          <EmptyState
            picture={TOOLS.health.picture}
            accent={TOOLS.health.accent}
            message={emptyMessage}
          >
            {addButton}
          </EmptyState>
        )}
        {listFooter}
      </Screen>
    );
  }
  return (
    <ListScreen
      header={header}
      footer={addButton}
      listHeader={
        <>
          <SectionChoice section={section} />
          {hint && <DetailText>{hint}</DetailText>}
        </>
      }
      listFooter={listFooter}
      items={items}
      getItemType={item => item.type}
      {...listProps}
    />
  );
};

export default HealthList;
