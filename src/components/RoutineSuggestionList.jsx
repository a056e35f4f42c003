import { faCirclePlus } from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import { CATEGORIES } from '../constants/routineCategories';
import { useAppearance } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';
import { useOperation } from '../hooks/useOperation';
import { addRoutineSuggestion } from '../operations/routine';
import Icon from './Icon';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Tile from './Tile';

/** One tap adds a suggestion to the routine. */
const RoutineSuggestionList = ({ suggestions, onAdded }) => {
  const { isCompact } = useAppearance();
  const { accessibility } = useServices();
  const [runSave] = useOperation(addRoutineSuggestion);

  const addSuggestion = async suggestion => {
    const { status } = await runSave(suggestion);
    if (status === 'succeeded') {
      accessibility.announce(`Added ${suggestion.label}`);
      onAdded?.();
    }
  };

  return (
    <RowGroup>
      {suggestions.map(suggestion => {
        const { picture, accent } = CATEGORIES[suggestion.category];
        return (
          <ListRow
            key={suggestion.category}
            title={suggestion.label}
            // Stands in for the plus sign, which drops out at this text size.
            detail={isCompact ? 'Tap to add' : undefined}
            label={`Add ${suggestion.label}`}
            leading={<Tile picture={picture} accent={accent} />}
            trailing={<Icon icon={faCirclePlus} color="primary" size={38} />}
            onPress={() => addSuggestion(suggestion)}
          />
        );
      })}
    </RowGroup>
  );
};

export default RoutineSuggestionList;
