import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import Icon from '../../components/Icon';
import PhotoPrint from '../recall/PhotoPrint';
import StudyCard from '../recall/StudyCard';
import TextCue from '../recall/TextCue';
import { usePhoto } from '../recall/usePhoto';

const MIN_ICON_SIZE = 32;

// An icon, unlike a picture, cannot be mistaken for the object itself.
const renderIcon = (icon, color, height) => {
  const size = height * 0.6;
  return (
    size >= MIN_ICON_SIZE && <Icon icon={icon} color={color} size={size} />
  );
};

const ObjectCue = ({ record, phase }) => {
  const photo = usePhoto(record.photoUri);

  if (phase === 'study') {
    return (
      <StudyCard
        photo={photo}
        renderPlaceholder={height =>
          renderIcon(faLocationDot, 'piece-accent', height)
        }
        title={record.item}
        subtitle={record.location}
      />
    );
  }
  // The photo shows the location, so a question must not have it.
  return photo && phase === 'feedback' ? (
    <PhotoPrint photo={photo} />
  ) : (
    <TextCue
      text={record.item}
      renderPicture={height => renderIcon(faMagnifyingGlass, 'primary', height)}
    />
  );
};

export default ObjectCue;
