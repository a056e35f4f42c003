import { Linking, Platform } from 'react-native';

const tryOpenUrl = url =>
  Linking.openURL(url).then(
    () => true,
    () => false,
  );

export const dialer = {
  /**
   * Opens a `tel:` URL. The status is 'opened', 'unavailable' or 'unconfirmed':
   * iOS rejects alike when the user cancels its prompt and when the call fails.
   */
  openDialer: async url => {
    if (Platform.OS === 'android') {
      // `canOpenURL` can be false on Android 11+ although a dialer exists.
      return { status: (await tryOpenUrl(url)) ? 'opened' : 'unavailable' };
    }
    if (!(await Linking.canOpenURL(url))) {
      return { status: 'unavailable' };
    }
    return { status: (await tryOpenUrl(url)) ? 'opened' : 'unconfirmed' };
  },
};
