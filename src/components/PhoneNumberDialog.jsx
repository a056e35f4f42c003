import { faPhone } from '@fortawesome/free-solid-svg-icons/faPhone';
import { faPhoneSlash } from '@fortawesome/free-solid-svg-icons/faPhoneSlash';
import { formatPhoneNumber } from '../domain/phoneNumber';
import { hideMessage } from '../utils/messages';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

/** Shows a number to dial by hand. Unless `isUnavailable`, the user may have canceled the call. */
const PhoneNumberDialog = ({ isUnavailable, contactName, phoneNumber }) => (
  <Dialog
    title={
      isUnavailable ? "Calling isn't available on this device" : contactName
    }
    message={
      isUnavailable
        ? contactName
        : "If the call didn't start, you can dial this number."
    }
    icon={isUnavailable ? faPhoneSlash : faPhone}
    accent={isUnavailable ? 'amber' : 'primary'}
    onClose={hideMessage}
  >
    <AppText variant="display" className="text-center">
      {formatPhoneNumber(phoneNumber)}
    </AppText>
    <Button label="Close" onPress={hideMessage} />
  </Dialog>
);

export default PhoneNumberDialog;
