import { incrementDataVersion } from '../store/dataVersionSlice';
import {
  selectExclusiveOperation,
  setExclusiveOperation,
} from '../store/exclusiveOperationSlice';

const assertNoExclusiveOperation = state => {
  const operationName = selectExclusiveOperation(state);
  if (operationName) {
    throw new Error(`Exclusive operationName=${operationName} is running`);
  }
};

/** The `commitWrite` of a thunk that `runExclusively` runs. */
export const commitExclusiveWrite =
  write =>
  async (dispatch, getState, { database }) => {
    const value = await database.transaction(write);
    dispatch(incrementDataVersion());
    return value;
  };

/**
 * Runs `write(transaction)` in one transaction, reloads the visible queries and
 * resolves the value of `write`. Every write after startup goes through here,
 * except those of an exclusive operation.
 */
export const commitWrite = write => async (dispatch, getState) => {
  assertNoExclusiveOperation(getState());
  return dispatch(commitExclusiveWrite(write));
};

/**
 * Runs `thunk` and resolves its value. Until then, `commitWrite` and another
 * call of this function reject. An earlier write is already ahead of `thunk` in
 * the database's queue.
 */
export const runExclusively =
  (operationName, thunk) => async (dispatch, getState) => {
    assertNoExclusiveOperation(getState());
    dispatch(setExclusiveOperation(operationName));
    try {
      return await dispatch(thunk);
    } finally {
      dispatch(setExclusiveOperation(null));
    }
  };
