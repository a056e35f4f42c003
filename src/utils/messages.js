import { showMessage } from 'react-native-flash-message';

export { hideMessage } from 'react-native-flash-message';

/** Shows `text` until the user dismisses it. */
export const showErrorMessage = text =>
  showMessage({ message: text, accent: 'amber', autoHide: false });

/** Shows `text` for a few seconds. */
export const showSuccessMessage = text =>
  showMessage({ message: text, accent: 'primary', autoHide: true });

/** Shows a number to dial by hand, until dismissed. See `PhoneNumberDialog`. */
export const showPhoneNumberMessage = callDetails =>
  showMessage({
    message: callDetails.phoneNumber,
    callDetails,
    autoHide: false,
  });
