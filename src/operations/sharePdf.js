import { applyTimeout } from '../utils/promises';
import { runExclusively } from './commitWrite';

/** Exceeds Android's own 30-second timeout, so that a retry finds it idle. */
export const PDF_TIMEOUT_MS = 35_000;

const writePdf =
  (targetPath, createHtml) =>
  async (dispatch, getState, { database, fileSystem, pdfGenerator }) => {
    const html = await database.transaction(createHtml);
    const generatedPath = await applyTimeout(
      pdfGenerator.generatePdf(html),
      PDF_TIMEOUT_MS,
    );
    if ((await fileSystem.getFileSize(generatedPath)) === 0) {
      throw new Error(`The PDF at generatedPath=${generatedPath} is empty`);
    }
    // iOS refuses to overwrite an earlier file of the same name.
    await fileSystem.deleteFile(targetPath);
    await fileSystem.moveFile(generatedPath, targetPath);
  };

/**
 * Writes the HTML that `createHtml(transaction)` resolves as the PDF `fileName`
 * and opens the share sheet. Only the writing is exclusive, because the share
 * sheet may never settle.
 */
export const sharePdf =
  ({ fileName, createHtml }) =>
  async (dispatch, getState, { fileSystem, shareSheet }) => {
    const path = fileSystem.getTemporaryPath(fileName);
    await dispatch(runExclusively('sharePdf', writePdf(path, createHtml)));
    await shareSheet.sharePdf(path);
  };
