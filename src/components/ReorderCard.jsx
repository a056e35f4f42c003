import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';
import { useOperation } from '../hooks/useOperation';
import Button from './Button';
import Card from './Card';

/**
 * The card of the item at `index` of `items`, with buttons that move it.
 * `reorderOperation(orderedIds)` is a thunk creator.
 */
const ReorderCard = ({ name, items, index, reorderOperation, children }) => {
  const { isStacked } = useAppearance();
  const { accessibility } = useServices();
  const [runReorder] = useOperation(reorderOperation);

  const moveItem = async targetIndex => {
    const ids = items.map(item => item.id);
    [ids[index], ids[targetIndex]] = [ids[targetIndex], ids[index]];
    const { isSuccess } = await runReorder(ids);
    if (isSuccess) {
      accessibility.announce(
        `${name} is now number ${targetIndex + 1} of ${ids.length}`,
      );
    }
  };

  const renderButton = (direction, icon, targetIndex) =>
    targetIndex in items && (
      <Button
        label={`Move ${direction}`}
        accessibilityLabel={`Move ${direction}, ${name}`}
        icon={isStacked ? undefined : icon}
        variant="tinted"
        isSmall
        className="grow"
        onPress={() => moveItem(targetIndex)}
      />
    );

  return (
    <Card>
      {children}
      {items.length > 1 && (
        <View className="flex-row flex-wrap gap-2 px-3 pb-3">
          {renderButton('up', faArrowUp, index - 1)}
          {renderButton('down', faArrowDown, index + 1)}
        </View>
      )}
    </Card>
  );
};

export default ReorderCard;
