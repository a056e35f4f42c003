import {
  deleteContactRow,
  saveContactOrder,
  saveContactRow,
} from '../database/emergencyContacts';
import { getDialUrl } from '../domain/phoneNumber';
import { commitWrite } from './commitWrite';

export const saveContact = contact =>
  commitWrite(transaction => saveContactRow(transaction, contact));

export const deleteContact = id =>
  commitWrite(transaction => deleteContactRow(transaction, id));

export const reorderContacts = orderedIds =>
  commitWrite(transaction => saveContactOrder(transaction, orderedIds));

/** Resolves the dialer's status. A failure is 'unavailable', so the number still shows. */
export const callPhoneNumber =
  phoneNumber =>
  async (dispatch, getState, { dialer, logger }) => {
    try {
      const { status } = await dialer.openDialer(getDialUrl(phoneNumber));
      return status;
    } catch (error) {
      logger.logError(error);
      return 'unavailable';
    }
  };
