import { findEmergencyCard } from '../database/emergencyCards';
import { saveRecordRow } from '../database/records';
import { createEmergencyCardHtml } from '../domain/pdf/emergencyCardHtml';
import { loadEmergencyCard } from '../queries/emergencyCard';
import { getDatePart, getLocalDateTime } from '../utils/dates';
import { commitWrite } from './commitWrite';
import { sharePdf } from './sharePdf';

/** Updates the saved card if there is one, whatever id `record` has. Resolves its id. */
export const saveEmergencyCard = record =>
  commitWrite(async transaction => {
    const storedCard = await findEmergencyCard(transaction);
    return saveRecordRow(transaction, 'emergencyCards', {
      ...record,
      id: storedCard?.id,
    });
  });

/** Creates the card's PDF and opens the share sheet, which offers printing. */
export const shareEmergencyCard = () => {
  const currentDateTime = getLocalDateTime();
  const currentDate = getDatePart(currentDateTime);
  return sharePdf({
    fileName: `Emergency card ${currentDate}.pdf`,
    createHtml: async transaction => {
      const { content } = await loadEmergencyCard(transaction, {
        currentDateTime,
      });
      return createEmergencyCardHtml(content, currentDate);
    },
  });
};
