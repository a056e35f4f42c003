import House from 'fluentui-emoji/icons/flat/house-with-garden.svg';
import Picture from '../../components/Picture';
import PhotoPrint from '../recall/PhotoPrint';
import StudyCard from '../recall/StudyCard';
import TextCue from '../recall/TextCue';
import { usePhoto } from '../recall/usePhoto';

const MIN_PICTURE_SIZE = 56;
const MAX_PICTURE_SIZE = 200;

const renderHouse = height => {
  const size = Math.min(height * 0.85, MAX_PICTURE_SIZE);
  return size >= MIN_PICTURE_SIZE && <Picture source={House} size={size} />;
};

const ObjectCue = ({ record, phase }) => {
  const photo = usePhoto(record.photoUri);

  if (phase === 'study') {
    return (
      <StudyCard
        photo={photo}
        renderPlaceholder={renderHouse}
        title={record.item}
        subtitle={record.location}
      />
    );
  }
  // The photo shows the location, so a question must not have it.
  return photo && phase === 'feedback' ? (
    <PhotoPrint photo={photo} />
  ) : (
    <TextCue text={record.item} renderPicture={renderHouse} />
  );
};

export default ObjectCue;
