import { faCirclePlus } from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { View } from 'react-native';
import { ROUTINE_CATEGORY_STYLES } from '../constants/routineCategories';
import { useAppearance } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';
import { useOperation } from '../hooks/useOperation';
import { addRoutineSuggestion } from '../operations/routine';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';
import Tile from './Tile';

// With less width at text scale 1, the label moves below the tile.
const MIN_TEXT_WIDTH = 104;

/**
 * One tap adds `suggestion` to the routine and calls `onAdded(itemId)`. The row
 * has the dimensions of the `CheckboxRow` that replaces it on Today. In an
 * editor, `runTask` is its `runBusyTask`.
 */
const RoutineSuggestionRow = ({
  suggestion,
  runTask = task => task(),
  onAdded,
}) => {
  const { isStacked, textScale } = useAppearance();
  const { accessibility } = useServices();
  const [runAdd] = useOperation(addRoutineSuggestion);
  const { picture, accent } = ROUTINE_CATEGORY_STYLES[suggestion.category];

  const handlePress = async () => {
    const { status, value: itemId } = await runTask(() => runAdd(suggestion));
    if (status === 'succeeded') {
      accessibility.announce(`Added ${suggestion.label}`);
      onAdded(itemId);
    }
  };

  return (
    <AppPressable
      label={`Add ${suggestion.label}`}
      onPress={handlePress}
      minHeight={76}
      className="flex-row flex-wrap content-center items-center gap-x-3.5 gap-y-2 px-4 py-3"
    >
      {isStacked ? (
        <Tile icon={faPlus} size={44} isRound />
      ) : (
        <Tile picture={picture} accent={accent} size={44} />
      )}
      <View className="grow" style={{ flexBasis: MIN_TEXT_WIDTH * textScale }}>
        <AppText weight="bold">{suggestion.label}</AppText>
      </View>
      {!isStacked && <Icon icon={faCirclePlus} color="primary" size={32} />}
    </AppPressable>
  );
};

export default RoutineSuggestionRow;
