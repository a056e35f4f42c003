import { listMedications } from '../database/medications';
import {
  areMedicationsOverlapping,
  formatMedicationTitle,
} from '../domain/medications';
import { formatSchedule } from '../domain/schedule';
import { getLocalDate } from '../utils/dates';

/** Resolves a warning for each medication that `record` overlaps and `storedRecord` did not. */
export const findOverlapWarnings = async (
  transaction,
  { record, storedRecord },
) => {
  const currentDate = getLocalDate();
  const medications = await listMedications(transaction);
  return medications
    .filter(
      other =>
        other.id !== record.id &&
        other.id !== record.replacedId &&
        areMedicationsOverlapping(record, other, currentDate) &&
        !(
          storedRecord &&
          areMedicationsOverlapping(storedRecord, other, currentDate)
        ),
    )
    .map(other => ({
      title: 'You already have this medication',
      message: `${formatMedicationTitle(other)}\n${formatSchedule(other, currentDate)}\n\nIf you save, both will be listed.`,
      confirmLabel: 'Save anyway',
    }));
};
