import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { convertUriToPath } from './fileUris';

const OPTIONS = {
  mediaType: 'photo',
  maxWidth: 1024,
  maxHeight: 1024,
  quality: 0.8,
};

export const imagePicker = {
  /**
   * `source` is 'camera' or 'library'. Resolves `{ status: 'picked', path }`,
   * or the status 'canceled', 'denied' or 'unavailable'.
   */
  pickImage: async source => {
    const launchPicker =
      source === 'camera' ? launchCamera : launchImageLibrary;
    const { assets, didCancel, errorCode, errorMessage } =
      await launchPicker(OPTIONS);

    if (didCancel) {
      return { status: 'canceled' };
    }
    if (errorCode === 'permission') {
      return { status: 'denied' };
    }
    if (errorCode === 'camera_unavailable') {
      return { status: 'unavailable' };
    }
    if (errorCode) {
      throw new Error(
        `Image picker failed for source=${source}: ${errorMessage}`,
      );
    }
    return { status: 'picked', path: convertUriToPath(assets[0].uri) };
  },
};
