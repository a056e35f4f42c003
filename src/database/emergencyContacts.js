import { saveOrderedRow, saveRowOrder } from './orderedRows';
import { deleteRow, findRow, selectRows } from './rows';

export const listContacts = transaction =>
  selectRows(transaction, 'SELECT * FROM emergencyContacts ORDER BY "order"');

export const findContact = (transaction, id) =>
  findRow(transaction, 'emergencyContacts', id);

export const saveContactRow = (transaction, contact) =>
  saveOrderedRow(transaction, 'emergencyContacts', contact);

export const saveContactOrder = (transaction, orderedIds) =>
  saveRowOrder(transaction, 'emergencyContacts', orderedIds);

export const deleteContactRow = (transaction, id) =>
  deleteRow(transaction, 'emergencyContacts', id);
