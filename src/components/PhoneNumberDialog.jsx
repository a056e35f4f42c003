import { faPhoneSlash } from '@fortawesome/free-solid-svg-icons/faPhoneSlash';
import { formatPhoneNumber } from '../domain/phoneNumber';
import { hideMessage } from '../utils/messages';
import AppText from './AppText';
import Button from './Button';
import Dialog from './Dialog';

/** Shows a number to dial by hand. Without a `reason`, `contactName` is the title. */
const PhoneNumberDialog = ({ reason, contactName, phoneNumber }) => (
  <Dialog
    title={reason ?? contactName}
    message={reason && contactName}
    icon={reason && faPhoneSlash}
    accent="amber"
    onClose={hideMessage}
  >
    <AppText variant="display" className="text-center">
      {formatPhoneNumber(phoneNumber)}
    </AppText>
    <Button label="Close" onPress={hideMessage} />
  </Dialog>
);

export default PhoneNumberDialog;
