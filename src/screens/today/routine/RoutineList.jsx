import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import RoutineSuggestionRow from '../../../components/RoutineSuggestionRow';
import RowGroup from '../../../components/RowGroup';
import { ROUTES } from '../../../constants/routes';
import { arrangeRoutine } from '../../../domain/routine';
import { useFocusScopedState } from '../../../hooks/useFocusScopedState';
import RoutineRow from './RoutineRow';

const NO_IDS = [];

/** One date's items and suggestions. */
const RoutineList = ({ routine, openDialog }) => {
  const navigation = useNavigation();
  const [addedItemIds, setAddedItemIds] = useFocusScopedState(NO_IDS);
  const { listedItems, suggestionRows } = arrangeRoutine(routine, addedItemIds);

  const handleAdded = itemId => setAddedItemIds(ids => [...ids, itemId]);

  const renderItem = item => (
    <RoutineRow
      key={item.id}
      item={item}
      date={routine.date}
      openDialog={openDialog}
    />
  );

  const renderSuggestionRow = ({ suggestion, item }) =>
    item ? (
      renderItem(item)
    ) : (
      <RoutineSuggestionRow
        key={suggestion.category}
        suggestion={suggestion}
        onAdded={handleAdded}
      />
    );

  return (
    <>
      {listedItems.length > 0 && (
        <RowGroup>{listedItems.map(renderItem)}</RowGroup>
      )}
      {suggestionRows.length > 0 && (
        <RowGroup>
          <DetailText className="px-4 py-3">
            {'Some suggestions. Tap\u00A0to\u00A0add.'}
          </DetailText>
          {suggestionRows.map(renderSuggestionRow)}
        </RowGroup>
      )}
      {routine.items.length > 0 && (
        <Button
          label="Edit routine"
          icon={faPen}
          variant="link"
          isSmall
          className="-my-1.5"
          onPress={() => navigation.navigate(ROUTES.ROUTINE)}
        />
      )}
    </>
  );
};

export default RoutineList;
