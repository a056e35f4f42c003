import Share from 'react-native-share';
import { convertPathToUri } from './fileUris';

export const shareSheet = {
  /** Resolves alike on success and on cancel, which Android confuses. */
  sharePdf: async path => {
    await Share.open({
      url: convertPathToUri(path),
      type: 'application/pdf',
      failOnCancel: false,
    });
  },
};
