import ListRow from '../../../components/ListRow';
import NotePreview from '../../../components/NotePreview';
import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { listNotes } from '../../../database/notes';
import { joinLabelParts } from '../../../utils/text';
import RecordList from '../components/RecordList';

const renderNote = ({ title, preview }, openEditor) => (
  <ListRow
    title={title}
    label={joinLabelParts(title, preview)}
    isLarge
    onPress={openEditor}
  >
    <NotePreview text={preview} />
  </ListRow>
);

const Notes = () => (
  <RecordList
    tool={TOOLS.notes}
    query={listNotes}
    editorRoute={ROUTES.NOTE_EDITOR}
    emptyMessage="No notes yet. Write down anything you'd like to keep."
    renderRecord={renderNote}
  />
);

export default Notes;
