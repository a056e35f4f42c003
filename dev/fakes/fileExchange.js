// Fakes of the services through which a file enters or leaves the app.
import portraits from '../scenarios/portraits.json';
import { injectAsyncFaults } from './faults';
import {
  decodeText,
  encodeContent,
  getFileBytes,
  setFile,
  TEMPORARY_DIRECTORY,
} from './fileSystem';

const writeTemporaryFile = (device, fileName, bytes) => {
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
  setFile(device, path, bytes);
  return path;
};

/** Like the real pickers, this names a copy with a UUID. */
const writePickerCopy = (device, suffix, bytes) => {
  const serial = String(device.modifiedTimes.size).padStart(12, '0');
  const name = `ffffffff-0000-4000-8000-${serial}${suffix}`;
  return writeTemporaryFile(device, name, bytes);
};

const exportFile = (device, path) => {
  const file = {
    fileName: path.split('/').pop(),
    bytes: getFileBytes(device, path),
  };
  device.onFileExport(file);
  return file;
};

export const createFakeImagePicker = device =>
  injectAsyncFaults(device, 'imagePicker', {
    pickImage: () => {
      if (device.imagePickerStatus !== 'picked') {
        return { status: device.imagePickerStatus };
      }
      const bytes = encodeContent(portraits[0], 'base64');
      return {
        status: 'picked',
        path: writePickerCopy(device, '.jpg', bytes),
      };
    },
  });

export const createFakeDocumentPicker = device =>
  injectAsyncFaults(device, 'documentPicker', {
    pickDocument: async () => {
      // The preview sets a promise here, which its file dialog resolves.
      const bytes = await device.pickedDocument;
      return bytes === null
        ? { status: 'canceled' }
        : { status: 'picked', uri: 'content://picked', size: bytes.length };
    },
    copyDocument: async () => ({
      status: 'copied',
      path: writePickerCopy(device, '/backup', await device.pickedDocument),
    }),
    saveDocument: path => {
      if (device.saveDocumentStatus === 'saved') {
        device.savedDocuments.push(exportFile(device, path));
      }
      return { status: device.saveDocumentStatus };
    },
  });

/** The generated file holds the HTML itself. */
export const createFakePdfGenerator = device =>
  injectAsyncFaults(device, 'pdfGenerator', {
    generatePdf: html =>
      writeTemporaryFile(device, 'summary.pdf', encodeContent(html, 'utf8')),
  });

export const createFakeShareSheet = device =>
  injectAsyncFaults(device, 'shareSheet', {
    sharePdf: path => {
      const { fileName, bytes } = exportFile(device, path);
      device.sharedFiles.push({ fileName, text: decodeText(bytes) });
    },
  });
