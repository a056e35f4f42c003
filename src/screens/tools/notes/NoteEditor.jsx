import RecordEditor from '../../../components/form/RecordEditor';
import TextField from '../../../components/form/TextField';

const NoteEditor = () => (
  <RecordEditor table="notes">
    <TextField name="title" label="Title" />
    <TextField name="body" label="Note" isOptional multiline />
  </RecordEditor>
);

export default NoteEditor;
