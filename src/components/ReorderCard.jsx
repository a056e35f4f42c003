import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useServices } from '../context/ServicesContext';
import { useOperation } from '../hooks/useOperation';
import { moveRecord } from '../operations/records';
import Button from './Button';
import Card from './Card';

/** The card of the record at `index` of `items`, with buttons that move it. */
const ReorderCard = ({ name, items, index, table, children }) => {
  const { isStacked } = useAppearance();
  const { accessibility } = useServices();
  const [runMove] = useOperation(moveRecord);

  const moveItem = async targetIndex => {
    const { status, value: newIndex } = await runMove(
      table,
      items[index].id,
      targetIndex - index,
    );
    if (status === 'succeeded') {
      accessibility.announce(
        `${name} is now number ${newIndex + 1} of ${items.length}`,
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
