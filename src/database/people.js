import { sortByText } from '../utils/text';
import { deleteRow, findRow, generateId, saveRow, selectRows } from './rows';

export const listPeople = async transaction =>
  sortByText(
    await selectRows(
      transaction,
      'SELECT id, name, relationship, photoUri FROM people',
    ),
    'name',
  );

export const listUsedPhotoNames = async transaction => {
  const rows = await selectRows(
    transaction,
    'SELECT photoUri FROM people WHERE photoUri IS NOT NULL',
  );
  return rows.map(row => row.photoUri);
};

export const generatePhotoName = async transaction =>
  `${await generateId(transaction)}.jpg`;

export const findPerson = (transaction, id) =>
  findRow(transaction, 'people', id);

export const savePersonRow = (transaction, person) =>
  saveRow(transaction, 'people', person);

export const deletePersonRow = (transaction, id) =>
  deleteRow(transaction, 'people', id);
