import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import Button from '../../../components/Button';
import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { listPeople } from '../../../database/people';
import RecordList from '../components/RecordList';
import RecordRow from '../components/RecordRow';

const renderPerson = (person, openEditor) => (
  <RecordRow
    table="people"
    record={person}
    title={person.name}
    detail={person.relationship}
    onPress={openEditor}
  />
);

const People = ({ navigation }) => (
  <RecordList
    tool={TOOLS.people}
    query={listPeople}
    editorRoute={ROUTES.PERSON_EDITOR}
    emptyMessage="No people yet. Add someone you'd like to remember."
    listHeader={
      <Button
        label="Photo album"
        icon={faImages}
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.PHOTO_ALBUM)}
      />
    }
    renderRecord={renderPerson}
  />
);

export default People;
