import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { useState } from 'react';
import CheckboxRow from '../../../components/CheckboxRow';
import ConfirmDialog from '../../../components/ConfirmDialog';
import { useOperation } from '../../../hooks/useOperation';
import { formatTimestampTime } from '../../../utils/dates';

/**
 * A row that is ticked once a day through `tickOperation(target, isTicked)`.
 * Unticking a medication asks first, because a lost tick invites a second dose.
 * With a `tickQuestion`, the props of a `ConfirmDialog`, ticking asks too.
 */
const TickRow = ({
  title,
  detail,
  trailing,
  tickedAt,
  isMedication,
  tickQuestion,
  tickOperation,
  target,
}) => {
  const [setTick] = useOperation(tickOperation);
  const [question, setQuestion] = useState(null);
  const isTicked = tickedAt !== null;
  const tickTime = isTicked && formatTimestampTime(tickedAt);
  const untickQuestion = isMedication && {
    title: 'Remove the check mark?',
    message: `You checked this off at ${tickTime}. If you took it, keep the mark.`,
    cancelLabel: 'Keep it',
    confirmLabel: 'Remove',
  };

  const toggleTick = () => {
    setQuestion(null);
    setTick(target, !isTicked);
  };

  const handlePress = () => {
    const nextQuestion = isTicked ? untickQuestion : tickQuestion;
    if (nextQuestion) {
      setQuestion(nextQuestion);
    } else {
      toggleTick();
    }
  };

  return (
    <>
      <CheckboxRow
        title={title}
        detail={[detail, isTicked && `Done at ${tickTime}`]
          .filter(Boolean)
          .join('. ')}
        trailing={trailing}
        isChecked={isTicked}
        onPress={handlePress}
      />
      {question && (
        <ConfirmDialog
          {...question}
          icon={faPills}
          isDestructive={false}
          onConfirm={toggleTick}
          onCancel={() => setQuestion(null)}
        />
      )}
    </>
  );
};

export default TickRow;
