import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';
import { findNote } from '../../../database/notes';
import { NOTE_RULES } from '../../../domain/recordRules';
import { deleteNote, saveNote } from '../../../operations/notes';

const EMPTY_NOTE = { title: '', body: '' };

const NoteEditor = () => (
  <RecordEditor
    addTitle="Add a note"
    editTitle="Edit note"
    deleteLabel="Delete this note"
    nameField="title"
    emptyRecord={EMPTY_NOTE}
    rules={NOTE_RULES}
    findRecord={findNote}
    saveOperation={saveNote}
    deleteOperation={deleteNote}
  >
    <TextField name="title" label="Title" />
    <TextField name="body" label="Note" isOptional multiline />
  </RecordEditor>
);

export default NoteEditor;
