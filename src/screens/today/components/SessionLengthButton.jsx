import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Icon from '../../../components/Icon';
import SessionLengthChoice from '../../../components/SessionLengthChoice';

const SessionLengthButton = ({ lengthMin, onChange }) => {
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
        className="flex-row items-center gap-2 rounded-full border-2 border-surface bg-primary px-4"
      >
        <AppText weight="bold" color="on-primary" maxScale={1.7}>
          {`${lengthMin} min`}
        </AppText>
        <Icon icon={faChevronDown} color="on-primary" size={18} />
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
