import { formatMedicationTitle } from '../../domain/medications';
import { formatSchedule } from '../../domain/schedule';
import { formatList } from '../../utils/text';

const LABELS_BY_UNLISTED_FIELD = { notes: 'notes', photoUri: 'photo' };

const describeChange = ({ stored, restored, changedFields }, currentDate) => {
  const [storedText, restoredText] = [stored, restored].map(medication =>
    [
      changedFields.includes('name') && medication.name,
      medication.dose,
      formatSchedule(medication, currentDate),
    ]
      .filter(Boolean)
      .join('\n'),
  );
  const isPhotoRemoved =
    changedFields.includes('photoUri') && restored.photoUri === null;
  const labels = formatList(
    changedFields
      .filter(name => !(name === 'photoUri' && isPhotoRemoved))
      .map(name => LABELS_BY_UNLISTED_FIELD[name])
      .filter(Boolean),
  );
  const hasListedChange = storedText !== restoredText;
  const details = [
    hasListedChange && { label: 'Now', text: storedText },
    hasListedChange && { label: 'After', text: restoredText },
    labels && {
      text: `Its ${labels} will change${hasListedChange ? ' too' : ''}.`,
    },
    isPhotoRemoved && { text: 'Its photo will be removed.' },
  ].filter(Boolean);
  return details.length > 0 ? details : [{ text: 'Its details will change.' }];
};

/**
 * Returns `{ kind, changes }` for each non-empty list of `compareMedications`.
 * A change has an `id`, a `title` and `details` of `text` and an optional `label`.
 */
export const describeMedicationChanges = (
  { added, removed, changed },
  currentDate,
) => {
  const describeMedication = medication => ({
    id: medication.id,
    title: formatMedicationTitle(medication),
    details: [{ text: formatSchedule(medication, currentDate) }],
  });
  const describePair = pair => ({
    id: pair.stored.id,
    title: pair.stored.name,
    details: describeChange(pair, currentDate),
  });

  return [
    { kind: 'changed', changes: changed.map(describePair) },
    { kind: 'removed', changes: removed.map(describeMedication) },
    { kind: 'added', changes: added.map(describeMedication) },
  ].filter(({ changes }) => changes.length > 0);
};
