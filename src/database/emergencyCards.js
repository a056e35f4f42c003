import { selectRow } from './rows';

/** Resolves the emergency card, or `null` if none is saved. */
export const findEmergencyCard = transaction =>
  selectRow(transaction, 'SELECT * FROM emergencyCards ORDER BY rowid LIMIT 1');
