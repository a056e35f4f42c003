import { sortByText } from '../utils/text';
import { selectRow, selectRows } from './rows';

export const listMedications = async transaction =>
  sortByText(
    await selectRows(transaction, 'SELECT * FROM medications'),
    'name',
  );

export const hasScheduledMedication = async transaction =>
  (await selectRow(
    transaction,
    'SELECT id FROM medications WHERE frequency IS NOT NULL LIMIT 1',
  )) !== null;
