import { createSlice } from '@reduxjs/toolkit';

/** The photos that the open editor imported, and the record that the last one saved. */
const editorSlice = createSlice({
  name: 'editor',
  initialState: { importedPhotoNames: [], savedRecordId: null },
  reducers: {
    addImportedPhoto: (editor, { payload: photoName }) => {
      editor.importedPhotoNames.push(photoName);
    },
    resetEditor: (_, { payload: savedRecordId }) => ({
      importedPhotoNames: [],
      savedRecordId,
    }),
    clearSavedRecord: editor => {
      editor.savedRecordId = null;
    },
  },
});

export const { addImportedPhoto, resetEditor, clearSavedRecord } =
  editorSlice.actions;
export const selectImportedPhotoNames = state =>
  state.editor.importedPhotoNames;
export const selectSavedRecordId = state => state.editor.savedRecordId;

export default editorSlice.reducer;
