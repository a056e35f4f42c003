import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import PhotoPrint from '../recall/PhotoPrint';
import StudyCard from '../recall/StudyCard';
import TextCue from '../recall/TextCue';
import { usePhoto } from '../recall/usePhoto';

const MIN_PHOTO_HEIGHT = 96;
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
      >
        <AppText
          variant="title"
          weight="semibold"
          color="piece-accent"
          maxScale={1.15}
          className="text-center"
        >
          {record.location}
        </AppText>
      </StudyCard>
    );
  }
  // The photo shows the location, so a question must not have it.
  return photo && phase === 'feedback' ? (
    <PhotoPrint photo={photo} minHeight={MIN_PHOTO_HEIGHT} />
  ) : (
    <TextCue
      text={record.item}
      renderPicture={height => renderIcon(faMagnifyingGlass, 'primary', height)}
    />
  );
};

export default ObjectCue;
