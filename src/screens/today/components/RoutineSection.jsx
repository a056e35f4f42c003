import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import Button from '../../../components/Button';
import DetailText from '../../../components/DetailText';
import Picture from '../../../components/Picture';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import { ROUTES } from '../../../constants/routes';
import { setRoutineTick } from '../../../operations/ticks';
import { CATEGORIES } from '../../routine/categoryDefinitions';
import SuggestionList from '../../routine/components/SuggestionList';
import DuplicateItemNotice from './DuplicateItemNotice';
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

const RoutineSection = ({
  checklist: { items, suggestions, isNewRoutine, duplicateItem },
}) => {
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
      {duplicateItem && <DuplicateItemNotice item={duplicateItem} />}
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
      {hasSuggestions && <SuggestionList suggestions={suggestions} />}
    </>
  );
};

export default RoutineSection;
