import { findEmergencyCard } from '../database/emergencyCards';
import { listMedications } from '../database/medications';
import { listRecords } from '../database/records';
import { createCardContent } from '../domain/emergencyCard';
import { isFinishedMedication } from '../domain/schedule';
import { getDatePart } from '../utils/dates';

/** Resolves the card's `content`, and its `id` if a card is saved. */
export const loadEmergencyCard = async (transaction, { currentDateTime }) => {
  const card = await findEmergencyCard(transaction);
  const medications = await listMedications(transaction);
  return {
    id: card?.id,
    content: createCardContent({
      card,
      medications: medications.filter(
        medication => !isFinishedMedication(medication, currentDateTime),
      ),
      contacts: await listRecords(transaction, { table: 'emergencyContacts' }),
      currentDate: getDatePart(currentDateTime),
    }),
  };
};
