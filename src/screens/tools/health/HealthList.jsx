import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import ScreenHeader from '../../../components/ScreenHeader';
import TwoColumnChoice from '../../../components/TwoColumnChoice';
import { TOOLS } from '../../../constants/tools';

const SECTION_OPTIONS = [
  { value: 'medications', label: 'Medications' },
  { value: 'appointments', label: 'Appointments' },
];

/**
 * A `section` of Health with the `items` from `query`, a value of `useQuery`.
 * `emptyState` is the `{ picture, message }` of an empty list.
 */
const HealthList = ({
  section,
  query,
  items,
  hint,
  emptyState,
  addLabel,
  onAdd,
  ...listProps
}) => {
  const navigation = useNavigation();

  return (
    <ListScreen
      header={<ScreenHeader title="Health" />}
      listHeader={
        <>
          <TwoColumnChoice
            label="Section"
            options={SECTION_OPTIONS}
            value={section}
            onChange={value => navigation.setParams({ section: value })}
          />
          {hint && <DetailText>{hint}</DetailText>}
          {query.error && <QueryError onRetry={query.retry} />}
          {query.data && items.length === 0 && (
            <EmptyState accent={TOOLS.health.accent} {...emptyState} />
          )}
        </>
      }
      footer={
        query.data && (
          <Button
            label="Add"
            accessibilityLabel={addLabel}
            icon={faPlus}
            onPress={onAdd}
          />
        )
      }
      items={items}
      getItemType={item => item.type}
      {...listProps}
    />
  );
};

export default HealthList;
