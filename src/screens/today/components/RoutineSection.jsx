import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import Picture from '../../../components/Picture';
import RoutineSuggestionList from '../../../components/RoutineSuggestionList';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { ROUTES } from '../../../constants/routes';
import { CATEGORIES } from '../../../constants/routineCategories';
import { setRoutineTick } from '../../../operations/routine';
import TickRow from './TickRow';

const SUGGESTIONS_LABEL = 'Some suggestions';

const renderItem = ({ id, label, category, tickedAt }) => (
  <TickRow
    key={id}
    title={label}
    trailing={<Picture source={CATEGORIES[category].picture} size={32} />}
    tickedAt={tickedAt}
    isMedication={category === 'medication'}
    tickOperation={setRoutineTick}
    target={{ itemId: id }}
  />
);

const RoutineSection = ({ routine: { items, suggestions, isNewRoutine } }) => {
  const navigation = useNavigation();
  const hasItems = items.length > 0;
  const hasSuggestions = isNewRoutine && suggestions.length > 0;

  return (
    <>
      <SectionHeader
        title="Daily routine"
        detail={hasItems ? undefined : SUGGESTIONS_LABEL}
        action={
          <Button
            label="Add item"
            icon={faPlus}
            variant="tinted"
            isSmall
            onPress={() => navigation.navigate(ROUTES.ROUTINE_ITEM_EDITOR)}
          />
        }
      />
      {hasItems && (
        <RowGroup>
          {items.map(renderItem)}
          <Button
            label="Edit routine"
            icon={faPen}
            variant="link"
            onPress={() => navigation.navigate(ROUTES.ROUTINE)}
          />
        </RowGroup>
      )}
      {hasItems && hasSuggestions && (
        <DetailText>{SUGGESTIONS_LABEL}</DetailText>
      )}
      {hasSuggestions && <RoutineSuggestionList suggestions={suggestions} />}
    </>
  );
};

export default RoutineSection;
