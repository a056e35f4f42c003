import { createSlice } from '@reduxjs/toolkit';

/** Counts committed writes, so that queries know when to reload. */
const dataVersionSlice = createSlice({
  name: 'dataVersion',
  initialState: 0,
  reducers: {
    incrementDataVersion: dataVersion => dataVersion + 1,
  },
});

export const { incrementDataVersion } = dataVersionSlice.actions;
export const selectDataVersion = state => state.dataVersion;

export default dataVersionSlice.reducer;
