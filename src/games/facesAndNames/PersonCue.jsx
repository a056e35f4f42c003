import { memo, useState } from 'react';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import { useAppearance } from '../../context/AppearanceContext';
import BoardArea from '../common/BoardArea';

const MAX_PHOTO_SIZE = 280;
const MAX_INITIALS_SIZE = 190;

/** The photo, or else the initials with the relationship under them. */
const PersonCue = ({ record: { name, relationship, photoUri } }) => {
  const { isScreenReaderEnabled } = useAppearance();
  const [hasPhotoFailed, setHasPhotoFailed] = useState(false);
  const hasPhoto =
    photoUri !== null && !hasPhotoFailed && !isScreenReaderEnabled;

  return (
    <>
      <BoardArea
        minHeight={hasPhoto ? 150 : 110}
        maxHeight={hasPhoto ? MAX_PHOTO_SIZE : MAX_INITIALS_SIZE}
      >
        {({ height }) => (
          <Avatar
            name={name}
            photoUri={hasPhoto ? photoUri : null}
            size={height}
            onPhotoError={() => setHasPhotoFailed(true)}
          />
        )}
      </BoardArea>
      {!hasPhoto && relationship !== '' && (
        <AppText variant="heading" maxScale={1.3} className="text-center">
          {relationship}
        </AppText>
      )}
    </>
  );
};

export default memo(PersonCue);
