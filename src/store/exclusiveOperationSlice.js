import { createSlice } from '@reduxjs/toolkit';

/** The name of the operation that `runExclusively` is running, or `null`. */
const exclusiveOperationSlice = createSlice({
  name: 'exclusiveOperation',
  initialState: null,
  reducers: {
    setExclusiveOperation: (_, action) => action.payload,
  },
});

export const { setExclusiveOperation } = exclusiveOperationSlice.actions;
export const selectExclusiveOperation = state => state.exclusiveOperation;

export default exclusiveOperationSlice.reducer;
