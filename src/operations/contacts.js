import { getDialUrl } from '../domain/phoneNumber';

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
