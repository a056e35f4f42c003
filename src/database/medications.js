import { sortByText } from '../utils/text';
import { deleteRow, findRow, saveRow, selectRows } from './rows';

export const listMedications = async transaction =>
  sortByText(
    await selectRows(transaction, 'SELECT * FROM medications'),
    'name',
  );

export const findMedication = (transaction, id) =>
  findRow(transaction, 'medications', id);

export const saveMedicationRow = (transaction, medication) =>
  saveRow(transaction, 'medications', medication);

export const deleteMedicationRow = (transaction, id) =>
  deleteRow(transaction, 'medications', id);
