import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import EmptyState from '../../../components/EmptyState';
import ListScreen from '../../../components/ListScreen';
import QueryError from '../../../components/QueryError';
import ScreenHeader from '../../../components/ScreenHeader';
import TwoColumnChoice from '../../../components/TwoColumnChoice';
import { TOOLS } from '../../../constants/tools';
import { clearSavedRecord } from '../../../store/editorSlice';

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
  const dispatch = useDispatch();

  // The other list would load all its pages in search of the saved record.
  const handleSectionChange = nextSection => {
    dispatch(clearSavedRecord());
    navigation.setParams({ section: nextSection });
  };

  return (
    <ListScreen
      header={<ScreenHeader title="Health" />}
      listHeader={
        <>
          <TwoColumnChoice
            label="Section"
            options={SECTION_OPTIONS}
            value={section}
            onChange={handleSectionChange}
          />
          {hint && <DetailText variant="caption">{hint}</DetailText>}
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
