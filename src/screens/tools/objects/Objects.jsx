import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { listObjectPlaces } from '../../../database/objectPlaces';
import RecordList from '../components/RecordList';
import RecordRow from '../components/RecordRow';

const renderObjectPlace = (objectPlace, openEditor) => (
  <RecordRow
    table="objectPlaces"
    record={objectPlace}
    title={objectPlace.item}
    detail={objectPlace.location}
    onPress={openEditor}
  />
);

const Objects = () => (
  <RecordList
    tool={TOOLS.objectPlaces}
    query={listObjectPlaces}
    editorRoute={ROUTES.OBJECT_EDITOR}
    emptyMessage="No objects yet. Add something you often look for."
    renderRecord={renderObjectPlace}
  />
);

export default Objects;
