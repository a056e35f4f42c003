import { useState } from 'react';
import AppPressable from '../../../components/AppPressable';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import SessionLengthChoice from '../../../components/SessionLengthChoice';
import { formatStreak } from '../../../domain/streak';
import SessionTitle from './SessionTitle';

/** A `SessionTitle` that opens the choice of a length. */
const SessionLengthButton = ({ title, lengthMin, streak, onChange }) => {
  const [isChoosing, setIsChoosing] = useState(false);

  const handleClose = () => setIsChoosing(false);

  const handleChange = nextLengthMin => {
    onChange(nextLengthMin);
    handleClose();
  };

  return (
    <>
      <AppPressable
        label={`Session length, ${lengthMin} minutes`}
        onPress={() => setIsChoosing(true)}
        accessibilityValue={{ text: formatStreak(streak) }}
        className="justify-center"
      >
        <SessionTitle title={title} streak={streak} hasChevron />
      </AppPressable>
      {isChoosing && (
        <Dialog title="How long this time?" onClose={handleClose}>
          <SessionLengthChoice value={lengthMin} onChange={handleChange} />
          <Button label="Cancel" variant="secondary" onPress={handleClose} />
        </Dialog>
      )}
    </>
  );
};

export default SessionLengthButton;
