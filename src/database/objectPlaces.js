import { sortByText } from '../utils/text';
import { selectRows } from './rows';

export const listObjectPlaces = async transaction =>
  sortByText(
    await selectRows(
      transaction,
      'SELECT id, item, location FROM objectPlaces',
    ),
    'item',
  );
