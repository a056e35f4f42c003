import { selectRow } from './rows';

export const hasScheduledMedication = async transaction =>
  (await selectRow(
    transaction,
    'SELECT id FROM medications WHERE frequency IS NOT NULL LIMIT 1',
  )) !== null;
