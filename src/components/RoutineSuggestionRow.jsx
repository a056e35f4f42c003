import { faCirclePlus } from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { CATEGORIES } from '../constants/routineCategories';
import { useAppearance } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';
import { useOperation } from '../hooks/useOperation';
import { addRoutineSuggestion } from '../operations/routine';
import AppPressable from './AppPressable';
import Icon from './Icon';
import RowText from './RowText';
import Tile from './Tile';

/**
 * One tap adds `suggestion` to the routine and calls `onAdded(itemId)`. The row
 * has the dimensions of the `CheckboxRow` that replaces it on Today.
 */
const RoutineSuggestionRow = ({ suggestion, onAdded }) => {
  const { isStacked, isCompact } = useAppearance();
  const { accessibility } = useServices();
  const [runAdd] = useOperation(addRoutineSuggestion);
  const { picture, accent } = CATEGORIES[suggestion.category];

  const handlePress = async () => {
    const { status, value: itemId } = await runAdd(suggestion);
    if (status === 'succeeded') {
      accessibility.announce(`Added ${suggestion.label}`);
      onAdded(itemId);
    }
  };

  return (
    <AppPressable
      label={`Add ${suggestion.label}`}
      onPress={handlePress}
      minHeight={80}
      className={`px-4 py-3.5 ${isCompact ? 'gap-2' : 'flex-row items-center gap-3.5'}`}
    >
      {isStacked ? (
        <Tile icon={faPlus} size={44} isRound />
      ) : (
        <Tile picture={picture} accent={accent} size={44} />
      )}
      <RowText title={suggestion.label} className={isCompact ? '' : 'flex-1'} />
      {!isStacked && <Icon icon={faCirclePlus} color="primary" size={32} />}
    </AppPressable>
  );
};

export default RoutineSuggestionRow;
