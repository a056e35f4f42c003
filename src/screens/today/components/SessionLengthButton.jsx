import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import AppPressable from '../../../components/AppPressable';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Icon from '../../../components/Icon';
import SessionLengthChoice from '../../../components/SessionLengthChoice';

/** Makes `children`, the session card's title, open the choice of a length. */
const SessionLengthButton = ({ lengthMin, onChange, children }) => {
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
        // The target extends over the line below, and occupies only the title's.
        className="z-10 -mb-[30px] flex-row items-center gap-1.5 pb-[30px]"
      >
        {children}
        <Icon icon={faChevronDown} size={16} />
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
