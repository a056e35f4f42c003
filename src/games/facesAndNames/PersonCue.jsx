import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import PhotoPrint from '../recall/PhotoPrint';
import StudyCard from '../recall/StudyCard';
import TextCue from '../recall/TextCue';
import { usePhoto } from '../recall/usePhoto';
import { hasInitialsCue } from './rules';

const MIN_PHOTO_HEIGHT = 160;
const MIN_AVATAR_SIZE = 64;
const AVATAR_MARGIN = 12;

const renderAvatar = (name, height) => {
  const size = height - AVATAR_MARGIN;
  return size >= MIN_AVATAR_SIZE && <Avatar name={name} size={size} />;
};

const PersonCue = ({ record, isRepeat, phase }) => {
  const { name, relationship, photoUri } = record;
  const photo = usePhoto(photoUri);

  if (phase === 'study') {
    return (
      <StudyCard
        photo={photo}
        renderPlaceholder={height => renderAvatar(name, height)}
        title={name}
      >
        {relationship !== '' && (
          <AppText
            variant="heading"
            weight="regular"
            color="on-piece-muted"
            maxScale={1.3}
            className="text-center"
          >
            {relationship}
          </AppText>
        )}
      </StudyCard>
    );
  }
  if (photo) {
    return <PhotoPrint photo={photo} minHeight={MIN_PHOTO_HEIGHT} />;
  }
  const hasInitials = hasInitialsCue({ record, isRepeat });
  return (
    <TextCue
      text={relationship}
      minPictureHeight={hasInitials ? MIN_AVATAR_SIZE + 2 * AVATAR_MARGIN : 0}
      renderPicture={height => renderAvatar(hasInitials ? name : '', height)}
    />
  );
};

export default PersonCue;
