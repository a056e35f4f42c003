import { applyTimeout } from '../utils/promises';
import { runExclusively } from './commitWrite';

/** Exceeds Android's own 30-second timeout, so that a retry finds it idle. */
export const PDF_TIMEOUT_MS = 35_000;

// A failure to open the share sheet arrives well within this time.
const SHARE_TIMEOUT_MS = 5000;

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
 * and opens the share sheet. That may never settle, so only the writing is
 * exclusive and the wait for it has a timeout.
 */
export const sharePdf =
  ({ fileName, createHtml }) =>
  async (dispatch, getState, { fileSystem, shareSheet }) => {
    const path = fileSystem.getTemporaryPath(fileName);
    await dispatch(runExclusively('sharePdf', writePdf(path, createHtml)));
    await Promise.race([
      shareSheet.sharePdf(path),
      new Promise(resolve => setTimeout(resolve, SHARE_TIMEOUT_MS)),
    ]);
  };
