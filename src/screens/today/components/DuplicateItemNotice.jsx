import Button from '../../../components/Button';
import InlineNotice from '../../../components/InlineNotice';
import { useOperation } from '../../../hooks/useOperation';
import {
  removeRoutineItem,
  saveRoutineItem,
} from '../../../operations/routine';
import { formatTimestampTime } from '../../../utils/dates';

/** Offers to remove a routine item that may be a second checkbox for a listed dose. */
const DuplicateItemNotice = ({ item }) => {
  const [runRemove] = useOperation(removeRoutineItem);
  const [runSave] = useOperation(saveRoutineItem);
  const question = `Your medications now have their own boxes. Remove "${item.label}" from your routine?`;
  // Removing the item hides its tick, which may be the only record of a dose.
  const tickNote = item.tickedAt
    ? ` You checked it off at ${formatTimestampTime(item.tickedAt)}, so first check off what you took above.`
    : '';

  return (
    <InlineNotice message={question + tickNote}>
      <Button label="Remove it" onPress={() => runRemove(item.id)} />
      <Button
        label="Keep it"
        variant="secondary"
        onPress={() => runSave({ ...item, keepWithDoses: true })}
      />
    </InlineNotice>
  );
};

export default DuplicateItemNotice;
