import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import ListRow from '../../../components/ListRow';
import Tile from '../../../components/Tile';
import { ROUTES } from '../../../constants/routes';
import { TOOLS } from '../../../constants/tools';
import { listObjectPlaces } from '../../../database/objectPlaces';
import RecordList from '../components/RecordList';

const renderObjectPlace = (objectPlace, openEditor) => (
  <ListRow
    title={objectPlace.item}
    detail={objectPlace.location}
    leading={<Tile icon={faLocationDot} accent="teal" size={56} />}
    onPress={openEditor}
  />
);

const Objects = () => (
  <RecordList
    tool={TOOLS.objects}
    query={listObjectPlaces}
    editorRoute={ROUTES.OBJECT_EDITOR}
    emptyMessage="No objects yet. Add something you often look for."
    renderRecord={renderObjectPlace}
  />
);

export default Objects;
