import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faStarOfLife } from '@fortawesome/free-solid-svg-icons/faStarOfLife';
import { View } from 'react-native';
import Calendar from '../../../../assets/images/tools/appointments.svg';
import Icon from '../../../components/Icon';
import Initials from '../../../components/Initials';
import Photo from '../../../components/Photo';
import Picture from '../../../components/Picture';
import { ROUTINE_CATEGORY_STYLES } from '../../../constants/routineCategories';
import { TOOLS } from '../../../constants/tools';
import { useAppearance } from '../../../context/AppearanceContext';
import { RECORD_TYPES } from '../../../domain/records';

const ILLUSTRATIONS = {
  // The tool's `picture`, a pair of keys, would read as the object itself.
  objectPlaces: { icon: faLocationDot, accent: 'teal' },
  medications: TOOLS.health,
  appointments: { picture: Calendar, accent: 'blue' },
  notes: TOOLS.notes,
  emergencyCards: { icon: faStarOfLife, accent: 'danger' },
};

/** A record's photo. Without one, a person has initials and any other an illustration. */
const RecordThumbnail = ({ table, record, width, height = width }) => {
  const { colors } = useAppearance();
  const name = record[RECORD_TYPES[table].nameField];
  const illustration =
    table === 'routineItems'
      ? ROUTINE_CATEGORY_STYLES[record.category]
      : ILLUSTRATIONS[table];

  const renderIllustration = ({ picture, icon, accent }) => (
    <View
      className="h-full w-full items-center justify-center"
      style={{ backgroundColor: colors[`${accent}-tint`] }}
    >
      {picture ? (
        <Picture source={picture} size={height * 0.74} />
      ) : (
        <Icon icon={icon} color={accent} size={height * 0.5} />
      )}
    </View>
  );

  return (
    <Photo
      photoUri={record.photoUri}
      width={width}
      height={height}
      alt={`Photo of ${name}`}
      fallback={
        illustration ? (
          renderIllustration(illustration)
        ) : (
          <Initials name={name} size={height} />
        )
      }
    />
  );
};

export default RecordThumbnail;
