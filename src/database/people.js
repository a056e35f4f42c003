import { sortByText } from '../utils/text';
import { selectRows } from './rows';

export const listPeople = async transaction =>
  sortByText(
    await selectRows(
      transaction,
      'SELECT id, name, relationship, photoUri FROM people',
    ),
    'name',
  );
