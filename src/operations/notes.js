import { deleteNoteRow, saveNoteRow } from '../database/notes';
import { commitWrite } from './commitWrite';

export const saveNote = note =>
  commitWrite(transaction => saveNoteRow(transaction, note));

export const deleteNote = id =>
  commitWrite(transaction => deleteNoteRow(transaction, id));
