import { showMessage } from 'react-native-flash-message';

export { hideMessage } from 'react-native-flash-message';

let messageCount = 0;

/** Shows `text` until it is dismissed. The id lets a repeated text be announced again. */
export const showErrorMessage = text =>
  showMessage({ message: text, id: ++messageCount });

/** Shows a number to dial by hand, until dismissed. See `PhoneNumberDialog`. */
export const showPhoneNumberMessage = callDetails =>
  showMessage({ message: callDetails.phoneNumber, callDetails });
