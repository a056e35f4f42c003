import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { convertPathToUri, convertUriToPath } from './fileUris';

const translateCancellation = error => {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return { status: 'canceled' };
  }
  throw error;
};

export const documentPicker = {
  /**
   * Resolves `{ status: 'picked', uri, size }` or the status 'canceled'.
   * `size` is in bytes, or `null` if the provider does not report it.
   */
  pickDocument: async () => {
    try {
      // An Android provider can label a ZIP or JSON file as binary, and
      // a type filter would then disable it. The caller validates the content.
      const [{ uri, size }] = await pick({ type: [types.allFiles] });
      return { status: 'picked', uri, size };
    } catch (error) {
      return translateCancellation(error);
    }
  },

  /**
   * Copies a picked document to a temporary file. Resolves the status 'copied'
   * with its `path`, or 'empty' on Android, which refuses to copy zero bytes.
   */
  copyDocument: async uri => {
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'backup' }],
      destination: 'cachesDirectory',
    });
    if (copy.copyError?.startsWith('No data was copied')) {
      return { status: 'empty' };
    }
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return { status: 'copied', path: convertUriToPath(copy.localUri) };
  },

  /** Saves a copy of the ZIP file at `path`. The status is 'saved' or 'canceled'. */
  saveDocument: async path => {
    try {
      const [savedFile] = await saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: path.split('/').pop(),
        mimeType: 'application/zip',
        copy: true,
      });
      if (savedFile.error) {
        throw new Error(`saveDocuments failed: ${savedFile.error}`);
      }
      return { status: 'saved' };
    } catch (error) {
      return translateCancellation(error);
    }
  },
};
