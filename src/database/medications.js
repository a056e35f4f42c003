import { sortByText } from '../utils/text';
import { selectRows } from './rows';

export const listMedications = async transaction =>
  sortByText(
    await selectRows(transaction, 'SELECT * FROM medications'),
    'name',
  );
