import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import Button from '../../../components/Button';
import { useOperation } from '../../../hooks/useOperation';
import { callPhoneNumber } from '../../../operations/contacts';
import { showPhoneNumberMessage } from '../../../utils/messages';

const CallButton = ({ contact: { name, phone } }) => {
  const [runCall] = useOperation(callPhoneNumber);

  const handlePress = async () => {
    const { status, value: dialerStatus } = await runCall(phone);
    if (status === 'succeeded' && dialerStatus !== 'opened') {
      showPhoneNumberMessage({
        isUnavailable: dialerStatus === 'unavailable',
        contactName: name,
        phoneNumber: phone,
      });
    }
  };

  return (
    <Button
      label="Call"
      accessibilityLabel={`Call ${name}`}
      icon={faPhone}
      debounce="call"
      className="h-[72px]"
      onPress={handlePress}
    />
  );
};

export default CallButton;
