import { displayName } from '../../app.json';
import { listMedications } from '../database/medications';
import { createSummaryHtml } from '../domain/summaryHtml';
import { loadProgress } from '../queries/progress';
import { getLocalDate } from '../utils/dates';
import { sharePdf } from './sharePdf';

/** Creates the PDF summary and opens the share sheet. */
export const exportSummary = ({ includesMedications }) => {
  const currentDate = getLocalDate();
  return sharePdf({
    fileName: `${displayName} summary ${currentDate}.pdf`,
    createHtml: async transaction =>
      createSummaryHtml({
        progress: await loadProgress(transaction, { currentDate }),
        medications: includesMedications
          ? await listMedications(transaction)
          : null,
      }),
  });
};
