import { foldText, sortByText } from '../utils/text';
import { selectRows } from './rows';

export const listObjectPlaces = async transaction =>
  sortByText(
    await selectRows(
      transaction,
      'SELECT id, item, location, photoUri FROM objectPlaces',
    ),
    'item',
  );

/** Resolves those of `items` that end no saved item's name, as "Keys" ends "House keys". */
export const listUnsavedItems = async (transaction, { items }) => {
  const rows = await selectRows(transaction, 'SELECT item FROM objectPlaces');
  const savedNames = rows.map(row => ` ${foldText(row.item)}`);
  return items.filter(item => {
    const suffix = ` ${foldText(item)}`;
    return !savedNames.some(savedName => savedName.endsWith(suffix));
  });
};
