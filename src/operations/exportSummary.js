import { displayName } from '../../app.json';
import { listMedications } from '../database/medications';
import { createSummaryHtml } from '../domain/summaryHtml';
import { loadProgress } from '../queries/progress';
import { getLocalDate } from '../utils/dates';
import { applyTimeout } from '../utils/promises';

/** Exceeds Android's own 30-second timeout, so that a retry finds it idle. */
export const PDF_TIMEOUT_MS = 35_000;

const busyGenerators = new WeakSet();

const writePdf = async ({ fileSystem, pdfGenerator }, html, targetPath) => {
  const generatedPath = await applyTimeout(
    pdfGenerator.generatePdf(html),
    PDF_TIMEOUT_MS,
  );
  if ((await fileSystem.getFileSize(generatedPath)) === 0) {
    throw new Error(`The PDF at generatedPath=${generatedPath} is empty`);
  }
  // iOS refuses to overwrite an earlier export of the same date.
  await fileSystem.deleteFile(targetPath);
  await fileSystem.moveFile(generatedPath, targetPath);
};

const runExport = async (services, { includesMedications }) => {
  const { database, fileSystem, shareSheet } = services;
  const currentDate = getLocalDate();
  const summary = await database.transaction(async transaction => ({
    progress: await loadProgress(transaction, { currentDate }),
    medications: includesMedications
      ? await listMedications(transaction)
      : null,
  }));
  const path = fileSystem.getTemporaryPath(
    `${displayName} summary ${currentDate}.pdf`,
  );

  await writePdf(services, createSummaryHtml(summary), path);
  await shareSheet.sharePdf(path);
};

/**
 * Creates the PDF summary and opens the share sheet. Calls to the generator
 * must not overlap, and an export outlives the screen that started it, so a
 * call during an export is refused.
 */
export const exportSummary =
  options => async (dispatch, getState, services) => {
    const { pdfGenerator } = services;
    if (busyGenerators.has(pdfGenerator)) {
      throw new Error('pdfGenerator is busy with another export');
    }
    busyGenerators.add(pdfGenerator);
    try {
      await runExport(services, options);
    } finally {
      busyGenerators.delete(pdfGenerator);
    }
  };
