import { normalizeName } from '../../utils/text';
import { RECORD_TYPES } from '../records';
import { listEditableFields } from '../records/formValues';

const listChangedFields = (stored, restored) =>
  listEditableFields(RECORD_TYPES.medications.fields)
    .map(([name]) => name)
    .filter(
      name => JSON.stringify(stored[name]) !== JSON.stringify(restored[name]),
    );

// In order of priority. A medication that was entered again has a new id.
const MATCHERS = [
  (stored, restored) => stored.id === restored.id,
  (stored, restored) => listChangedFields(stored, restored).length === 0,
  (stored, restored) =>
    normalizeName(stored.name) === normalizeName(restored.name),
];

/**
 * Returns what a restore does to the medications: the `added` and `removed`
 * records, and `changed`, a list of `{ stored, restored, changedFields }`.
 */
export const compareMedications = (storedMedications, restoredMedications) => {
  const removed = new Set(storedMedications);
  const added = new Set(restoredMedications);
  const pairs = [];
  for (const isMatch of MATCHERS) {
    for (const stored of removed) {
      const restored = [...added].find(other => isMatch(stored, other));
      if (restored) {
        removed.delete(stored);
        added.delete(restored);
        const changedFields = listChangedFields(stored, restored);
        pairs.push({ stored, restored, changedFields });
      }
    }
  }
  return {
    added: [...added],
    removed: [...removed],
    changed: pairs.filter(pair => pair.changedFields.length > 0),
  };
};
