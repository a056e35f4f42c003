import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS } from '../constants/settings';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    setSettings: (_, action) => action.payload,
  },
});

export const { setSettings } = settingsSlice.actions;
export const selectSettings = state => state.settings;

export default settingsSlice.reducer;
