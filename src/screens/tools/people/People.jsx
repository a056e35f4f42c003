import Avatar from '../../../components/Avatar';
import ListRow from '../../../components/ListRow';
import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { listPeople } from '../../../database/people';
import RecordList from '../components/RecordList';

const renderPerson = ({ name, relationship, photoUri }, openEditor) => (
  <ListRow
    title={name}
    detail={relationship}
    leading={<Avatar name={name} photoUri={photoUri} />}
    isLeadingEssential={photoUri !== null}
    onPress={openEditor}
  />
);

const People = () => (
  <RecordList
    tool={TOOLS.people}
    query={listPeople}
    editorRoute={ROUTES.PERSON_EDITOR}
    emptyMessage="No people yet. Add someone you'd like to remember."
    renderRecord={renderPerson}
  />
);

export default People;
