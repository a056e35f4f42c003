import { displayName } from '../../app.json';
import { createSummaryHtml } from '../domain/pdf/summaryHtml';
import { loadSummary } from '../queries/summary';
import { getDatePart, getLocalDateTime } from '../utils/dates';
import { sharePdf } from './sharePdf';

/** Creates the PDF summary and opens the share sheet. */
export const exportSummary = ({ includesMedications, includesIdentity }) => {
  const currentDateTime = getLocalDateTime();
  return sharePdf({
    fileName: `${displayName} summary ${getDatePart(currentDateTime)}.pdf`,
    createHtml: async transaction =>
      createSummaryHtml(
        await loadSummary(transaction, {
          currentDateTime,
          includesMedications,
          includesIdentity,
        }),
      ),
  });
};
