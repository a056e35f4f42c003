import { sortByText } from '../utils/text';
import { deleteRow, findRow, saveRow, selectRows } from './rows';

export const listObjectPlaces = async transaction =>
  sortByText(
    await selectRows(
      transaction,
      'SELECT id, item, location FROM objectPlaces',
    ),
    'item',
  );

export const findObjectPlace = (transaction, id) =>
  findRow(transaction, 'objectPlaces', id);

export const saveObjectPlaceRow = (transaction, objectPlace) =>
  saveRow(transaction, 'objectPlaces', objectPlace);

export const deleteObjectPlaceRow = (transaction, id) =>
  deleteRow(transaction, 'objectPlaces', id);
