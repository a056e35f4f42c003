import { useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { useAppearance } from '../../context/AppearanceContext';
import BoardArea from '../common/BoardArea';
import Piece from '../common/Piece';
import FittedPhoto from './FittedPhoto';

const PADDING = 14;
const MIN_PHOTO_HEIGHT = 140;
const MAX_PLACEHOLDER_HEIGHT = 230;

/** Teaches a record. Without a `photo` it shows `renderPlaceholder(height)`. */
const StudyCard = ({ photo, renderPlaceholder, title, children }) => {
  const { contentWidth } = useAppearance();
  const [captionHeight, setCaptionHeight] = useState(0);
  const maxPhotoWidth = contentWidth - 2 * PADDING;
  const maxPictureHeight = photo
    ? Math.max(maxPhotoWidth / photo.aspectRatio, MIN_PHOTO_HEIGHT)
    : MAX_PLACEHOLDER_HEIGHT;
  const cardStyle = {
    padding: PADDING,
    maxHeight: maxPictureHeight + captionHeight + 2 * PADDING,
    transform: [{ rotate: '-1deg' }],
  };

  return (
    <View className="grow justify-center py-1">
      <Piece className="grow" style={cardStyle}>
        <BoardArea minHeight={photo ? MIN_PHOTO_HEIGHT : 0}>
          {({ height }) =>
            photo ? (
              <FittedPhoto
                {...photo}
                maxWidth={maxPhotoWidth}
                maxHeight={height}
              />
            ) : (
              renderPlaceholder(height)
            )
          }
        </BoardArea>
        <View
          className="pt-2"
          onLayout={event => setCaptionHeight(event.nativeEvent.layout.height)}
        >
          <AppText
            variant="title"
            color="on-piece"
            maxScale={1.15}
            className="text-center"
          >
            {title}
          </AppText>
          {children}
        </View>
      </Piece>
    </View>
  );
};

export default StudyCard;
