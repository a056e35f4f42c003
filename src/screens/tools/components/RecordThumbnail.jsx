import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faStarOfLife } from '@fortawesome/free-solid-svg-icons/faStarOfLife';
import Calendar from 'fluentui-emoji/icons/flat/spiral-calendar.svg';
import Avatar from '../../../components/Avatar';
import Photo from '../../../components/Photo';
import Tile from '../../../components/Tile';
import { CATEGORIES } from '../../../constants/routineCategories';
import { TOOLS } from '../../../constants/tools';

const TILES = {
  objectPlaces: { icon: faLocationDot, accent: 'teal' },
  medications: TOOLS.health,
  appointments: { picture: Calendar, accent: 'blue' },
  notes: TOOLS.notes,
  emergencyCards: { icon: faStarOfLife, accent: 'danger' },
};

/** A record's photo. Without one, a person has initials and any other a tile. */
const RecordThumbnail = ({ table, record, size }) => {
  if (table === 'people' || table === 'emergencyContacts') {
    return <Avatar name={record.name} photoUri={record.photoUri} size={size} />;
  }
  const { picture, icon, accent } =
    table === 'routineItems' ? CATEGORIES[record.category] : TILES[table];

  return record.photoUri ? (
    <Photo photoUri={record.photoUri} size={size} />
  ) : (
    <Tile picture={picture} icon={icon} accent={accent} size={size} />
  );
};

export default RecordThumbnail;
