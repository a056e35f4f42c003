// Fakes of the services through which a file enters or leaves the app.
import portraits from '../scenarios/portraits.json';
import { injectAsyncFaults } from './faults';
import {
  encodeContent,
  readFile,
  setFile,
  TEMPORARY_DIRECTORY,
} from './fileSystem';

const writeTemporaryFile = (device, fileName, bytes) => {
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
  setFile(device, path, bytes);
  return path;
};

const exportFile = (device, path) => {
  const file = {
    fileName: path.split('/').pop(),
    text: readFile(device, path, 'utf8'),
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
        path: writeTemporaryFile(
          device,
          `picked-${device.files.size}.jpg`,
          bytes,
        ),
      };
    },
  });

export const createFakeDocumentPicker = device =>
  injectAsyncFaults(device, 'documentPicker', {
    pickDocument: async () => {
      // The preview sets a promise here, which its file dialog resolves.
      const text = await device.pickedDocumentText;
      return text === null
        ? { status: 'canceled' }
        : {
            status: 'picked',
            uri: 'content://picked',
            size: encodeContent(text, 'utf8').length,
          };
    },
    copyDocument: async () =>
      writeTemporaryFile(
        device,
        'backup.json',
        encodeContent(await device.pickedDocumentText, 'utf8'),
      ),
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
      device.sharedFiles.push(exportFile(device, path));
    },
  });
