import { incrementDataVersion } from '../store/dataVersionSlice';

/**
 * Runs `write(transaction)` in one transaction, reloads the visible queries and
 * resolves the value of `write`. Every write after startup goes through here.
 */
export const commitWrite =
  write =>
  async (dispatch, getState, { database }) => {
    const value = await database.transaction(write);
    dispatch(incrementDataVersion());
    return value;
  };
